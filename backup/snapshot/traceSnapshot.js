import { listDoneDates, traceChallenge } from "../../rules/challenge/traceChallenge";
import { createEmptyDateMarks } from "../../storage/challengeQueries";

export function groupTicksByDate(ticks) {
  const ticksByDate = {};
  for (const { date, missionId } of ticks) {
    ticksByDate[date] ??= [];
    ticksByDate[date].push(missionId);
  }
  return ticksByDate;
}

/** Traces one challenge of a snapshot. */
export function traceSnapshotChallenge(challenge, today) {
  const ticksByDate = groupTicksByDate(challenge.ticks);
  const dateMarks = createEmptyDateMarks();
  for (const { kind, date } of challenge.dateMarks) dateMarks[kind].push(date);
  return traceChallenge({
    challenge,
    doneDates: listDoneDates(challenge.missions, ticksByDate),
    tickDates: Object.keys(ticksByDate),
    dateMarks,
    today,
  });
}

/** Describes the current challenge as it stood on the snapshot's date. */
export function summarizeSnapshot({ challenges, savedOn }) {
  const [currentChallenge] = challenges;
  return {
    title: currentChallenge.title,
    dayIndex: traceSnapshotChallenge(currentChallenge, savedOn).dayIndex,
    savedOn,
    challengeCount: challenges.length,
    mediaCount: challenges.flatMap(({ media }) => media).length,
    noteCount: challenges.flatMap(({ notes }) => notes).length,
  };
}
