import { useMemo } from "react";
import { useSelector } from "react-redux";
import { computeStatistics } from "../rules/challenge/statistics";
import {
  selectChallenge,
  selectMissions,
  selectTicksByDate,
  selectTrace,
  selectTrail,
} from "../store/journey/selectors";
import { useWalkAgain } from "./useWalkAgain";

export function useRecap() {
  const walkAgain = useWalkAgain();
  const challenge = useSelector(selectChallenge);
  const missions = useSelector(selectMissions);
  const ticksByDate = useSelector(selectTicksByDate);
  const { days, status } = useSelector(selectTrace);
  return {
    challenge,
    trail: useSelector(selectTrail),
    isCompleted: status === "completed",
    lastDate: days.at(-1).date,
    statistics: useMemo(
      () => computeStatistics({ days, missions, ticksByDate }),
      [days, missions, ticksByDate],
    ),
    walkAgain: () => walkAgain({ challenge, missions }),
  };
}
