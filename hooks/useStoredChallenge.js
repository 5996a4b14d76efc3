import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useSelector } from "react-redux";
import { useServices } from "../context/ServicesContext";
import { listDoneDates, traceChallenge } from "../rules/challenge/traceChallenge";
import { readChallengeRecords, readChallenges } from "../storage/challengeQueries";
import { selectChangeCount, selectToday } from "../store/journey/selectors";

async function readTracedChallenge(connection, challengeId, today) {
  const challenges = await readChallenges(connection);
  const challenge = challenges.find(({ id }) => id === challengeId) ?? challenges[0];
  const records = await readChallengeRecords(connection, challenge.id);
  const { dateMarks, missions, ticksByDate } = records;
  const doneDates = listDoneDates(missions, ticksByDate);
  const trace = traceChallenge({
    challenge,
    doneDates,
    tickDates: Object.keys(ticksByDate),
    dateMarks,
    today,
  });
  return { ...records, challenge, challenges, trace };
}

/**
 * Reads and traces the challenge with `challengeId`, or the current one if there is no such id.
 * Returns undefined while loading.
 */
export function useStoredChallenge(challengeId) {
  const { database } = useServices();
  const today = useSelector(selectToday);
  const changeCount = useSelector(selectChangeCount);
  return useQuery({
    queryKey: ["challenge", challengeId, today, changeCount],
    queryFn: () =>
      database.read((connection) => readTracedChallenge(connection, challengeId, today)),
    placeholderData: keepPreviousData,
    gcTime: 0,
    throwOnError: true,
  }).data;
}
