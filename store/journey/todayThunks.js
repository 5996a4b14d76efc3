import { findSkippedDate } from "../../rules/challenge/skippedDate";
import { toLocalDate } from "../../rules/dates";
import { updateUtcOffset } from "../../storage/appStateQueries";
import { commitWrite } from "../commitWrite";
import { markDates } from "./dateMarkThunks";
import { todayChanged, utcOffsetChanged } from "./journeySlice";
import { selectTrace } from "./selectors";

/** Stores a changed UTC offset, after the waiting mark for a date that the change skipped. */
function recordUtcOffset(today, utcOffsetMinutes) {
  return async (dispatch, getState) => {
    const { challenge, dateMarks, utcOffsetMinutes: previousOffsetMinutes } = getState().journey;
    if (utcOffsetMinutes === previousOffsetMinutes) return;

    const openedDates = dateMarks.opened;
    const skippedDate = findSkippedDate({
      today,
      openedDates,
      utcOffsetMinutes,
      previousOffsetMinutes,
    });
    if (skippedDate !== null && challenge?.endedOn === null) {
      const isMarked = await dispatch(markDates("skipped", [skippedDate]));
      // The previous offset stays stored, so the next call retries the mark.
      if (!isMarked) return;
    }
    await dispatch(
      commitWrite({
        write: (connection) => updateUtcOffset(connection, utcOffsetMinutes),
        actions: [utcOffsetChanged(utcOffsetMinutes)],
      }),
    );
  };
}

/** Sets `today` from the clock and records the date as opened. */
export function updateToday() {
  return async (dispatch, getState, { clock }) => {
    const now = clock.now();
    const today = toLocalDate(now);
    await dispatch(recordUtcOffset(today, 0 - now.getTimezoneOffset()));
    dispatch(todayChanged(today));
    if (selectTrace(getState())?.status === "active") await dispatch(markDates("opened", [today]));
  };
}
