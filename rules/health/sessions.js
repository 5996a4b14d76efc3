// A session is a workout or mindful sample. A watch and a phone record one session under two refs.

function toInterval({ startAt, endAt, value }) {
  return { start: Date.parse(startAt), end: Date.parse(endAt), value };
}

function sortByStart(sessions) {
  return [...sessions].sort(
    (first, second) =>
      Date.parse(first.startAt) - Date.parse(second.startAt) || second.value - first.value,
  );
}

/** Sums the minutes of `sessions`, counting time that several of them cover only once. */
function sumSessionMinutes(sessions) {
  let totalMinutes = 0;
  let coveredUntil = -Infinity;
  for (const { start, end, value } of sortByStart(sessions).map(toInterval)) {
    if (end <= coveredUntil) continue;
    const uncoveredFraction = start < coveredUntil ? (end - coveredUntil) / (end - start) : 1;
    totalMinutes += value * uncoveredFraction;
    coveredUntil = end;
  }
  return totalMinutes;
}

/** Returns the minutes that `sessions` add to `knownSessions`. */
export function countAddedMinutes(sessions, knownSessions) {
  return sumSessionMinutes([...knownSessions, ...sessions]) - sumSessionMinutes(knownSessions);
}

/** Partitions `sessions` into groups that overlap in time, earliest first. */
export function groupOverlappingSessions(sessions) {
  const groups = [];
  let groupEnd = -Infinity;
  for (const session of sortByStart(sessions)) {
    const { start, end } = toInterval(session);
    if (start < groupEnd) groups.at(-1).push(session);
    else groups.push([session]);
    groupEnd = Math.max(groupEnd, end);
  }
  return groups;
}
