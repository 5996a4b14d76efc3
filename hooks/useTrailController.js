import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import { useEffect, useMemo } from "react";
import { useSelector } from "react-redux";
import {
  selectChallenge,
  selectDays,
  selectFinishDate,
  selectFutureDays,
  selectNotesByDate,
  selectTrace,
  selectTrail,
} from "../store/journey/selectors";
import { useDaySelection } from "./useDaySelection";
import { useSky } from "./useSky";

export function useTrailController() {
  const { date: linkedDate } = useLocalSearchParams();
  const challenge = useSelector(selectChallenge);
  const tracedDays = useSelector(selectDays);
  const futureDays = useSelector(selectFutureDays);
  const days = useMemo(() => [...tracedDays, ...futureDays], [futureDays, tracedDays]);
  const lastDay = tracedDays.at(-1);
  const notesByDate = useSelector(selectNotesByDate);
  const { selectDate, selectStep, sheet } = useDaySelection({
    challenge,
    days,
    lastTracedDate: lastDay.date,
    notesByDate,
  });

  useEffect(() => {
    if (linkedDate) selectDate(linkedDate);
  }, [linkedDate, selectDate]);

  function closeSheet() {
    selectDate(null);
    if (linkedDate) router.setParams({ date: undefined });
  }

  return {
    map: {
      sceneId: challenge.sceneId,
      trail: useSelector(selectTrail),
      dayIndex: lastDay.dayIndex,
      sky: useSky(),
      isFocused: useIsFocused(),
      onStepPress: selectStep,
    },
    summary: {
      challenge,
      status: useSelector((state) => selectTrace(state).status),
      graceUsed: useSelector((state) => selectTrace(state).graceUsed),
      finishDate: useSelector(selectFinishDate),
    },
    sheet: sheet && { ...sheet, onClose: closeSheet },
  };
}
