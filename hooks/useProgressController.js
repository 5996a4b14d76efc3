import { router, useLocalSearchParams } from "expo-router";
import { useSelector } from "react-redux";
import { computeStatistics, summarizeRuns } from "../rules/challenge/statistics";
import { buildTrail } from "../rules/challenge/trail";
import { selectIsChallengeActive } from "../store/journey/selectors";
import { useStoredChallenge } from "./useStoredChallenge";
import { useWalkAgain } from "./useWalkAgain";

/** Returns null while the challenge loads. */
export function useProgressController() {
  const { challengeId } = useLocalSearchParams();
  const records = useStoredChallenge(challengeId);
  const hasActiveChallenge = useSelector(selectIsChallengeActive);
  const walkAgain = useWalkAgain();
  if (!records) return null;

  const { challenge, challenges, missions, ticksByDate, trace } = records;
  const isCurrent = challenge.id === challenges[0].id;
  const runs = summarizeRuns(trace.days);
  return {
    challenge,
    statistics: computeStatistics({ days: trace.days, missions, ticksByDate }),
    steps: buildTrail(trace.days).steps,
    history: {
      runsTitle: isCurrent ? "Earlier walks" : "Trail, notes and media",
      // The Trail tab shows the current challenge's last run.
      runs: (isCurrent ? runs.slice(0, -1) : runs).reverse(),
      challenges: isCurrent ? challenges.slice(1) : [],
      onOpenRun: (run) =>
        router.navigate({ pathname: "/walk", params: { challengeId: challenge.id, run } }),
      onOpenChallenge: (id) =>
        router.navigate({ pathname: "/progress", params: { challengeId: id } }),
    },
    walkAgain: hasActiveChallenge ? null : () => walkAgain(records),
  };
}
