import { useDispatch, useSelector } from "react-redux";
import { forceSplitMission } from "../rules/guide/reviseMissions";
import {
  draftChanged,
  draftMissionAdded,
  draftMissionChanged,
  draftMissionMoved,
  selectDraft,
  selectHasPresetMissions,
} from "../store/draft/draftSlice";
import {
  joinDraftMissions,
  removeDraftMission,
  splitDraftMission,
} from "../store/draft/missionThunks";

export function useDraftMissions() {
  const dispatch = useDispatch();
  const { links, missions, rejections, unsavedEdit } = useSelector(selectDraft);
  const isFromAnswer = (mission) => links.some(({ missionIds }) => missionIds.includes(mission.id));

  /** Returns the handlers that correct the split at `index`, each null if it does not apply. */
  function getSplitHandlers(mission, index) {
    const canJoin = index > 0 && isFromAnswer(mission) && isFromAnswer(missions[index - 1]);
    const canSplit = isFromAnswer(mission) && forceSplitMission(mission.spokenText).length > 1;
    return {
      onJoin: canJoin ? () => dispatch(joinDraftMissions(missions[index - 1], mission)) : null,
      onSplit: canSplit ? () => dispatch(splitDraftMission(mission)) : null,
    };
  }

  return {
    rejections,
    hasPresetMissions: useSelector(selectHasPresetMissions),
    getSplitHandlers,
    missionList: {
      missions,
      unsavedEdit,
      onAdd: (mission) => dispatch(draftMissionAdded(mission)),
      onChange: (id, changes) => dispatch(draftMissionChanged({ id, changes })),
      onMove: (fromIndex, toIndex) => dispatch(draftMissionMoved({ fromIndex, toIndex })),
      onRemove: (id) => dispatch(removeDraftMission(id)),
      onUnsavedEditChange: (edit) => dispatch(draftChanged({ unsavedEdit: edit })),
    },
  };
}
