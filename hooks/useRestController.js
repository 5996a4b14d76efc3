import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { canRestToday, listRestDates, projectFutureDays } from "../rules/challenge/rest";
import { endRest, planRest } from "../store/journey/restThunks";
import { selectDateMarks, selectDays, selectIsChallengeActive } from "../store/journey/selectors";
import { toastShown } from "../store/toast/toastSlice";
import { navigateBack, useWhileFocused } from "./navigation";
import { useCurrentMinute } from "./useCurrentMinute";

export function useRestController() {
  const dispatch = useDispatch();
  const closeScreen = useWhileFocused(() => navigateBack("/trail"));
  const day = useSelector(selectDays).at(-1);
  const plannedDates = useSelector(selectDateMarks).rest.filter((date) => date >= day.date);
  const hour = new Date(useCurrentMinute()).getHours();
  const [startsToday, setStartsToday] = useState(false);
  const [dayCount, setDayCount] = useState(1);

  const isPlanned = plannedDates.some((date) => date > day.date);
  const restDates = isPlanned ? plannedDates : listRestDates({ hour, day, dayCount, startsToday });

  async function submitChange(thunk, message) {
    if (!(await dispatch(thunk))) return;
    dispatch(toastShown(message));
    closeScreen();
  }

  return {
    isActive: useSelector(selectIsChallengeActive),
    planner: {
      isPlanned,
      canStartToday: canRestToday({ hour, day }),
      startsToday,
      dayCount,
      restDates,
      finishDate: (projectFutureDays(day, [...plannedDates, ...restDates]).at(-1) ?? day).date,
      onChangeStart: setStartsToday,
      onChangeDayCount: setDayCount,
    },
    confirmRest: () =>
      submitChange(planRest({ dayCount, startsToday }), "Rest well. Your trail will wait."),
    endRestEarly: () => submitChange(endRest(), "Your rest has ended. Walk on when you’re ready."),
    closeScreen,
  };
}
