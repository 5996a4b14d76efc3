import { TICK_REFUSAL_MESSAGES } from "../../constants/messages";
import { writeTicks } from "../../storage/tickQueries";
import { commitWrite } from "../commitWrite";
import { toastShown } from "../toast/toastSlice";
import { tickRequested, tickSettled } from "./journeySlice";
import { selectChallenge, selectMissionsOnDate, selectTickRefusal } from "./selectors";

export function getMissionRefusal(state, { missionIds, date, madeOn }) {
  const refusal = selectTickRefusal(state, date, madeOn);
  if (refusal !== null) return refusal;
  const activeIds = selectMissionsOnDate(state, date).map(({ id }) => id);
  return missionIds.every((id) => activeIds.includes(id)) ? null : "unknownMission";
}

/**
 * Ticks or unticks `missionIds` on `date`, for every `source`. The store shows the change at once
 * and reverts it if the transaction is rolled back.
 *
 * `madeOn` (a date) and `at` (an ISO instant) default to now; widgets and shortcuts pass their own.
 * `writeRelated(connection)` runs in the same transaction.
 * Resolves to { status: "saved" | "error" } or { status: "refused", reason }.
 */
export function setTicks({ missionIds, date, isTicked, source = "tap", madeOn, at, writeRelated }) {
  return async (dispatch, getState, { clock }) => {
    const reason = getMissionRefusal(getState(), { missionIds, date, madeOn });
    if (reason !== null) return { status: "refused", reason };

    const change = { date, missionIds, isTicked };
    const challengeId = selectChallenge(getState()).id;
    const record = { ...change, challengeId, source, at: at ?? clock.now().toISOString() };

    dispatch(tickRequested(change));
    const isCommitted = await dispatch(
      commitWrite({
        async write(connection) {
          await writeTicks(connection, record);
          await writeRelated?.(connection);
        },
      }),
    );
    dispatch(tickSettled({ isCommitted }));
    return { status: isCommitted ? "saved" : "error" };
  };
}

/** Runs `thunk`, which resolves like `setTicks`, and shows a toast if it is refused. */
export function reportRefusal(thunk) {
  return async (dispatch) => {
    const result = await dispatch(thunk);
    if (result.status === "refused") dispatch(toastShown(TICK_REFUSAL_MESSAGES[result.reason]));
    return result;
  };
}
