import { getLaterDate } from "../../rules/dates";
import { insertProcessedEvent, isEventProcessed } from "../../storage/eventQueries";
import { createTaskQueue } from "../../utils/createTaskQueue";
import { commitWrite } from "../commitWrite";
import { setTicks } from "../journey/tickThunks";

// A tick event is { id, missionId, date, madeOn, at, isTicked, source }. `date` is the date that
// the widget showed; `madeOn` and `at` are the device's date and instant at the tap.

// Serializes the check for a processed event with the write that follows it.
const enqueueTask = createTaskQueue();

/**
 * Applies `event` at most once. Resolves to false if the write was rolled back, in which case the
 * event must be kept and applied again.
 */
export function applyTickEvent({ id, missionId, date, madeOn, at, isTicked, source }) {
  return (dispatch, getState, { database }) =>
    enqueueTask(async () => {
      if (await database.read((connection) => isEventProcessed(connection, id))) return true;

      const markProcessed = (connection) => insertProcessedEvent(connection, id);
      // After travel west the widget can be a date ahead; a tap counts for the date on screen.
      const judgedOn = getLaterDate(madeOn, date);
      if (isTicked || date === judgedOn) {
        const change = { missionIds: [missionId], date, isTicked, source, at };
        const { status } = await dispatch(
          setTicks({ ...change, madeOn: judgedOn, writeRelated: markProcessed }),
        );
        if (status !== "refused") return status === "saved";
      }
      return dispatch(commitWrite({ write: markProcessed, errorMessage: null }));
    });
}

/**
 * Applies the events that widgets and Siri have queued, oldest first. Resolves to the ids of those
 * that can be removed from the queue, and never rejects.
 */
export function collectExternalTicks() {
  return async (dispatch, getState, { widgetHost, logError }) => {
    const processedIds = [];
    try {
      const events = (await widgetHost?.readEvents()) ?? [];
      events.sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
      for (const event of events) {
        // Later events wait, so that a retry cannot reorder a tick and its untick.
        if (!(await dispatch(applyTickEvent(event)))) break;
        processedIds.push(event.id);
      }
    } catch (error) {
      logError(error);
    }
    return processedIds;
  };
}
