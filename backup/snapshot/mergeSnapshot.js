import { getLaterDate, listDates } from "../../rules/dates";
import { readChallenges } from "../../storage/challengeQueries";
import { updateRow } from "../../storage/rows";
import {
  extendChallenge,
  insertChallenge,
  keepEarliestTrialStart,
  replaceChallenge,
} from "../../storage/snapshotQueries";
import { traceSnapshotChallenge } from "./traceSnapshot";

const isOpen = ({ endedOn }) => endedOn === null;

/** Marks `savedOn` through `today` as waiting, if `today` is later and the challenge was active. */
function markRestoredDates(challenge, savedOn, today) {
  if (today <= savedOn) return challenge;
  if (traceSnapshotChallenge(challenge, savedOn).status !== "active") return challenge;
  const otherMarks = challenge.dateMarks.filter(
    ({ kind, date }) => kind !== "restored" || date < savedOn || date > today,
  );
  const restoredMarks = listDates(savedOn, today).map((date) => ({ kind: "restored", date }));
  return { ...challenge, dateMarks: [...otherMarks, ...restoredMarks] };
}

/**
 * Writes `snapshot` into the stored journey. `preferredSide` is "snapshot" or "device": its
 * version of a shared challenge is used, and if each side has a different open challenge, its one
 * stays open. No challenge, media or note date is removed. Must run in a transaction.
 */
export async function mergeSnapshot(connection, { snapshot, preferredSide, today }) {
  const { challenges, savedOn, trialStartDate } = snapshot;
  const storedChallenges = await readChallenges(connection);
  const storedIds = new Set(storedChallenges.map(({ id }) => id));
  const storedOpenChallenge = storedChallenges.find(isOpen);

  function resolveOpenChallenge(challenge) {
    if (!isOpen(challenge)) return challenge;
    if (preferredSide === "device" && storedOpenChallenge) {
      return { ...challenge, endedOn: getLaterDate(savedOn, challenge.startDate) };
    }
    return markRestoredDates(challenge, savedOn, today);
  }

  if (preferredSide === "snapshot" && storedOpenChallenge && challenges.some(isOpen)) {
    const { id, startDate } = storedOpenChallenge;
    await updateRow(connection, "challenges", id, { endedOn: getLaterDate(today, startDate) });
  }
  for (const challenge of challenges.map(resolveOpenChallenge)) {
    if (!storedIds.has(challenge.id)) await insertChallenge(connection, challenge);
    else if (preferredSide === "snapshot") await replaceChallenge(connection, challenge);
    else await extendChallenge(connection, challenge);
  }
  await keepEarliestTrialStart(connection, trialStartDate);
}
