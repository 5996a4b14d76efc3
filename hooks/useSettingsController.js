import { router } from "expo-router";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectPlan } from "../store/access/selectors";
import { selectBackupStatusLabel } from "../store/backup/selectors";
import { selectHealthSummary } from "../store/health/selectors";
import { endChallenge, updateChallenge } from "../store/journey/challengeThunks";
import { selectChallenge, selectIsChallengeActive } from "../store/journey/selectors";
import { selectAreRemindersOn, selectTheme, themeChanged } from "../store/settings/settingsSlice";
import { selectLocation } from "../store/sky/skySlice";

export function useSettingsController() {
  const dispatch = useDispatch();
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  async function renameChallenge(title) {
    if (await dispatch(updateChallenge({ title }))) closeSheet();
  }

  async function confirmEnd() {
    closeSheet();
    if (await dispatch(endChallenge())) router.navigate("/");
  }

  return {
    challenge: useSelector(selectChallenge),
    isActive: useSelector(selectIsChallengeActive),
    theme: useSelector(selectTheme),
    statuses: {
      areRemindersOn: useSelector(selectAreRemindersOn),
      backupLabel: useSelector(selectBackupStatusLabel),
      healthLabel: useSelector(selectHealthSummary),
      location: useSelector(selectLocation),
      plan: useSelector(selectPlan),
    },
    sheetName,
    changeTheme: (theme) => dispatch(themeChanged(theme)),
    openSheet: setSheetName,
    closeSheet,
    renameChallenge,
    confirmEnd,
  };
}
