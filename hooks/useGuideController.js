import { router } from "expo-router";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { CLASSIC_PRESET } from "../constants/presets";
import {
  draftMissionAdded,
  draftMissionChanged,
  draftMissionMoved,
  draftMissionRemoved,
  presetApplied,
  selectDraft,
} from "../store/draft/draftSlice";
import { navigateBack } from "./navigation";

export function useGuideController() {
  const dispatch = useDispatch();
  const { missions } = useSelector(selectDraft);
  const [hasPressedNext, setHasPressedNext] = useState(false);

  function goNext() {
    setHasPressedNext(true);
    if (missions.length > 0) router.push("/setup/policy");
  }

  return {
    missionList: {
      missions,
      onAdd: (mission) => dispatch(draftMissionAdded(mission)),
      onChange: (id, changes) => dispatch(draftMissionChanged({ id, changes })),
      onMove: (fromIndex, toIndex) => dispatch(draftMissionMoved({ fromIndex, toIndex })),
      onRemove: (id) => dispatch(draftMissionRemoved(id)),
    },
    isMissingMissions: hasPressedNext && missions.length === 0,
    applyClassicPreset: () => dispatch(presetApplied(CLASSIC_PRESET)),
    goBack: () => navigateBack("/"),
    goNext,
  };
}
