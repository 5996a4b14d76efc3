import { router } from "expo-router";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { endChallenge } from "../store/journey/challengeThunks";
import { selectTrace } from "../store/journey/selectors";
import { selectTheme, themeChanged } from "../store/settings/settingsSlice";

export function useSettingsController() {
  const dispatch = useDispatch();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  async function confirmEnd() {
    setIsConfirmingEnd(false);
    if (await dispatch(endChallenge())) router.navigate("/");
  }

  return {
    theme: useSelector(selectTheme),
    changeTheme: (theme) => dispatch(themeChanged(theme)),
    isActive: useSelector((state) => selectTrace(state).status === "active"),
    isConfirmingEnd,
    requestEnd: () => setIsConfirmingEnd(true),
    cancelEnd: () => setIsConfirmingEnd(false),
    confirmEnd,
  };
}
