import { addDays } from "../../rules/dates";
import { insertRows, updateRow } from "../../storage/rows";
import { moveItem } from "../../utils/arrays";
import { commitWrite } from "../commitWrite";
import { updateMission } from "./challengeThunks";
import { missionAdded, missionChanged } from "./journeySlice";
import {
  selectChallenge,
  selectDays,
  selectMissions,
  selectMissionsOnDate,
  selectOngoingMissions,
} from "./selectors";

/** A change to the mission list counts from today, or from tomorrow if today is done. */
function selectEffectiveDate(state) {
  const { date, state: dayState } = selectDays(state).at(-1);
  return dayState === "done" ? addDays(date, 1) : date;
}

export function addMission({ spokenText, kind, target, unit }) {
  return (dispatch, getState, { createId }) => {
    const state = getState();
    const mission = {
      id: createId(),
      challengeId: selectChallenge(state).id,
      spokenText,
      kind,
      target,
      unit,
      sortOrder: selectMissions(state).at(-1).sortOrder + 1,
      healthLinked: false,
      activeFrom: selectEffectiveDate(state),
      activeUntil: null,
    };
    return dispatch(
      commitWrite({
        write: (connection) => insertRows(connection, "missions", [mission]),
        actions: [missionAdded(mission)],
      }),
    );
  };
}

/** Ends a mission's active range. Resolves to false for the last mission. */
export function removeMission(id) {
  return async (dispatch, getState) => {
    const state = getState();
    if (selectOngoingMissions(state).length <= 1) return false;
    const effectiveDate = selectEffectiveDate(state);
    // The other missions may all start tomorrow, and no date may be left without a mission.
    const hasOtherMission = selectMissionsOnDate(state, effectiveDate).some(
      (mission) => mission.id !== id,
    );
    return dispatch(
      updateMission(id, {
        activeUntil: hasOtherMission ? effectiveDate : addDays(effectiveDate, 1),
      }),
    );
  };
}

export function moveMission(fromIndex, toIndex) {
  return (dispatch, getState) => {
    const missions = selectOngoingMissions(getState());
    const updates = moveItem(missions, fromIndex, toIndex).map(({ id }, index) => ({
      id,
      changes: { sortOrder: missions[index].sortOrder },
    }));
    async function write(connection) {
      for (const { id, changes } of updates) await updateRow(connection, "missions", id, changes);
    }
    return dispatch(
      commitWrite({ write, actions: updates.map((update) => missionChanged(update)) }),
    );
  };
}
