import { isDateLocked, listNewlyLockedDates } from "../../rules/access/access";
import { findSkippedDate } from "../../rules/challenge/skippedDate";
import { toLocalDate } from "../../rules/dates";
import { updateUtcOffset } from "../../storage/appStateQueries";
import { selectAccess } from "../access/selectors";
import { commitWrite } from "../commitWrite";
import { markDates, unmarkDates } from "./dateMarkThunks";
import { todayChanged, utcOffsetChanged } from "./journeySlice";
import { selectIsChallengeActive, selectTrace } from "./selectors";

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

/** Stores locked dates as waiting, so that a later purchase cannot turn them into misses. */
function recordLockedDates(today) {
  return async (dispatch, getState) => {
    const { challenge, dateMarks } = getState().journey;
    if (challenge?.endedOn !== null) return;
    const access = selectAccess(getState());
    const { status, endDate } = selectTrace(getState());

    const lockedDates = listNewlyLockedDates(access, {
      startDate: challenge.startDate,
      openedDates: dateMarks.opened,
      today,
    });
    const isCompletedBeforeLock = status === "completed" && endDate < lockedDates[0];
    if (!isCompletedBeforeLock) await dispatch(markDates("locked", lockedDates));

    // A clock that was set ahead leaves marks on future dates, which a plan now covers.
    const coveredDates = dateMarks.locked.filter(
      (date) => date > today && !isDateLocked(access, date),
    );
    if (coveredDates.length > 0) await dispatch(unmarkDates("locked", coveredDates));
  };
}

/** Sets `today` from the clock. Waiting dates are stored first, so they never show as misses. */
export function updateToday() {
  return async (dispatch, getState, { clock }) => {
    const now = clock.now();
    const today = toLocalDate(now);
    await dispatch(recordUtcOffset(today, 0 - now.getTimezoneOffset()));
    await dispatch(recordLockedDates(today));
    dispatch(todayChanged(today));
    if (selectIsChallengeActive(getState())) await dispatch(markDates("opened", [today]));
  };
}
