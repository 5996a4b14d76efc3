import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { useServices } from "../../context/ServicesContext";
import { readChallenges } from "../../storage/challengeQueries";
import { selectChallenge } from "../../store/journey/selectors";

/**
 * The challenge that a tab shows, kept in its `challengeId` route parameter. `chosenId` is
 * undefined, which means the current challenge, if the parameter is absent or unknown.
 */
export function useChallengeChoice() {
  const { database, logError } = useServices();
  const { challengeId } = useLocalSearchParams();
  const currentChallenge = useSelector(selectChallenge);
  const [challenges, setChallenges] = useState([]);

  useEffect(() => {
    database.read(readChallenges).then(setChallenges, logError);
  }, [currentChallenge, database, logError]);

  return {
    challenges,
    chosenId: challenges.find(({ id }) => id === challengeId)?.id,
    chooseChallenge: (id) =>
      router.setParams({ challengeId: id === currentChallenge.id ? undefined : id }),
  };
}
