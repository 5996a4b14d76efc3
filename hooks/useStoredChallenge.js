import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useSelector } from "react-redux";
import { useServices } from "../context/ServicesContext";
import { readTracedChallenge } from "../storage/readTracedChallenge";
import { selectChangeCount, selectToday } from "../store/journey/selectors";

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
