import { listDoneDates, traceChallenge } from "../rules/challenge/traceChallenge";
import { readChallengeRecords, readChallenges } from "./challengeQueries";

/** Reads and traces the challenge with `challengeId`, or the current one if there is no such id. */
export async function readTracedChallenge(connection, challengeId, today) {
  const challenges = await readChallenges(connection);
  const challenge = challenges.find(({ id }) => id === challengeId) ?? challenges[0];
  const records = await readChallengeRecords(connection, challenge.id);
  const { dateMarks, missions, ticksByDate } = records;
  const doneDates = listDoneDates(missions, ticksByDate);
  const tickDates = Object.keys(ticksByDate);
  const trace = traceChallenge({ challenge, doneDates, tickDates, dateMarks, today });
  return { ...records, challenge, challenges, trace };
}
