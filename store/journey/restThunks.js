import { listRestDates } from "../../rules/challenge/rest";
import { markDates, unmarkDates } from "./dateMarkThunks";
import { selectActiveDate, selectDateMarks, selectDays } from "./selectors";

export function planRest({ dayCount, startsToday }) {
  return (dispatch, getState, { clock }) => {
    const day = selectDays(getState()).at(-1);
    const hour = clock.now().getHours();
    return dispatch(markDates("rest", listRestDates({ hour, day, dayCount, startsToday })));
  };
}

/** Removes the rest days after today. Today keeps its mark, and can still be ticked. */
export function endRest() {
  return (dispatch, getState) => {
    const today = selectActiveDate(getState());
    const futureDates = selectDateMarks(getState()).rest.filter((date) => date > today);
    return dispatch(unmarkDates("rest", futureDates));
  };
}
