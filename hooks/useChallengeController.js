import { useDispatch, useSelector } from "react-redux";
import { updateChallenge, updateMission } from "../store/journey/challengeThunks";
import { addMission, moveMission, removeMission } from "../store/journey/missionThunks";
import {
  selectChallenge,
  selectDays,
  selectIsChallengeActive,
  selectOngoingMissions,
} from "../store/journey/selectors";

/** Edits the current challenge's missions, photo days and scene. */
export function useChallengeController() {
  const dispatch = useDispatch();
  const missions = useSelector(selectOngoingMissions);
  return {
    challenge: useSelector(selectChallenge),
    isActive: useSelector(selectIsChallengeActive),
    isTodayDone: useSelector(selectDays).at(-1).state === "done",
    changeChallenge: (changes) => dispatch(updateChallenge(changes)),
    missionList: {
      missions,
      onAdd: (fields) => dispatch(addMission(fields)),
      onChange: (id, fields) => dispatch(updateMission(id, fields)),
      onMove: (fromIndex, toIndex) => dispatch(moveMission(fromIndex, toIndex)),
      onRemove: missions.length > 1 ? (id) => dispatch(removeMission(id)) : undefined,
    },
  };
}
