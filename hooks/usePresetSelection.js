import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectCustomMissions, selectDraft } from "../store/draft/draftSlice";
import { applyPreset } from "../store/draft/missionThunks";

/** Applies a preset at once, or holds it as `pendingPreset` if it would replace the user's words. */
export function usePresetSelection({ onApply }) {
  const dispatch = useDispatch();
  const customMissions = useSelector(selectCustomMissions);
  const { rejections } = useSelector(selectDraft);
  const [pendingPreset, setPendingPreset] = useState(null);

  function commitPreset(preset, options) {
    dispatch(applyPreset(preset, options));
    setPendingPreset(null);
    onApply();
  }

  function selectPreset(preset) {
    if (customMissions.length > 0 || rejections.length > 0) setPendingPreset(preset);
    else commitPreset(preset, { keepsCustomMissions: false });
  }

  return {
    pendingPreset,
    selectPreset,
    confirmPreset: (options) => commitPreset(pendingPreset, options),
    cancelPreset: () => setPendingPreset(null),
  };
}
