import { isTargetReached, listMissionAmounts, sumAmounts } from "../../rules/challenge/amounts";
import { deleteRow, insertRows } from "../../storage/rows";
import { readTickTime } from "../../storage/tickQueries";
import { commitWrite } from "../commitWrite";
import { amountAdded, amountRemoved } from "./journeySlice";
import { selectAmounts, selectMissions } from "./selectors";
import { getMissionRefusal, setTicks } from "./tickThunks";

/** Runs `write`, and `tickChange` if given, in one transaction. Resolves like `setTicks`. */
function commitAmountWrite(write, tickChange) {
  return async (dispatch) => {
    if (tickChange) return dispatch(setTicks({ ...tickChange, writeRelated: write }));
    return { status: (await dispatch(commitWrite({ write }))) ? "saved" : "error" };
  };
}

/** Adds `value`, in the mission's stored unit, and ticks the mission if it reaches the target. */
export function logAmount({ missionId, date, value, source = "tap", writeRelated }) {
  return async (dispatch, getState, { clock, createId }) => {
    const missionIds = [missionId];
    const reason = getMissionRefusal(getState(), { missionIds, date });
    if (reason !== null) return { status: "refused", reason };

    const mission = selectMissions(getState()).find(({ id }) => id === missionId);
    const { challengeId, unit } = mission;
    const at = clock.now().toISOString();
    const amount = { id: createId(), challengeId, date, missionId, value, unit, source, at };

    async function write(connection) {
      await insertRows(connection, "amounts", [amount]);
      await writeRelated?.(connection);
    }

    dispatch(amountAdded(amount));
    const total = sumAmounts(listMissionAmounts(selectAmounts(getState()), mission, date));
    const tickChange = isTargetReached(total, mission)
      ? { missionIds, date, isTicked: true, source, at }
      : null;
    const result = await dispatch(commitAmountWrite(write, tickChange));
    if (result.status !== "saved") dispatch(amountRemoved(amount.id));
    return result;
  };
}

/** Deletes `amount`, and the mission's tick if logging that amount created it. */
export function undoAmount(amount) {
  return async (dispatch, getState, { database }) => {
    const target = { missionIds: [amount.missionId], date: amount.date };
    const reason = getMissionRefusal(getState(), target);
    if (reason !== null) return { status: "refused", reason };

    const tickTime = await database.read((connection) => readTickTime(connection, amount));
    const tickChange = tickTime === amount.at ? { ...target, isTicked: false } : null;
    const write = (connection) => deleteRow(connection, "amounts", amount.id);
    const result = await dispatch(commitAmountWrite(write, tickChange));
    if (result.status === "saved") dispatch(amountRemoved(amount.id));
    return result;
  };
}
