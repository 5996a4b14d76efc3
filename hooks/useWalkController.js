import { useIsFocused, useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { listActiveMissions } from "../rules/challenge/missions";
import { buildTrail } from "../rules/challenge/trail";
import { useDaySelection } from "./useDaySelection";
import { useSky } from "./useSky";
import { useStoredChallenge } from "./useStoredChallenge";

function listRunDays(trace, requestedRun) {
  if (!trace) return [];
  const run = trace.days.some((day) => day.run === requestedRun)
    ? requestedRun
    : trace.restartCount;
  return trace.days.filter((day) => day.run === run);
}

/** One run of any challenge, with read-only ticks. Returns null while the challenge loads. */
export function useWalkController() {
  const { challengeId, run } = useLocalSearchParams();
  const { amounts, challenge, missions, notesByDate, ticksByDate, trace } =
    useStoredChallenge(challengeId) ?? {};
  const sky = useSky();
  const isFocused = useIsFocused();
  const days = useMemo(() => listRunDays(trace, Number(run)), [run, trace]);
  const trail = useMemo(() => (days.length > 0 ? buildTrail(days) : null), [days]);
  const lastDay = days.at(-1);
  const { selectStep, sheet } = useDaySelection({
    challenge,
    days,
    lastTracedDate: lastDay?.date,
    notesByDate,
  });
  if (!challenge) return null;

  const date = sheet?.day.date;
  return {
    map: {
      title: `Walk ${lastDay.run + 1}`,
      sceneId: challenge.sceneId,
      trail,
      dayIndex: lastDay.dayIndex,
      sky,
      isFocused,
      onStepPress: selectStep,
    },
    challengeTitle: challenge.title,
    firstDate: days[0].date,
    lastDate: lastDay.date,
    sheet,
    checklist: sheet && {
      date,
      amounts,
      missions: listActiveMissions(missions, date),
      tickedIds: ticksByDate[date] ?? [],
    },
  };
}
