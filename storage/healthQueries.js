import { insertRows } from "./rows";

/** Reads the samples that were confirmed or declined on or after `firstDate`. */
export function readDecidedSamples(connection, firstDate) {
  return connection.getAllAsync(
    `SELECT sampleRef AS ref, sampleType AS type, startAt, endAt, value
     FROM healthDecisions WHERE date >= ?`,
    [firstDate],
  );
}

/** Stores that `samples` count towards `missionId`, or were declined if it is null. */
export function insertHealthDecisions(connection, { date, samples, missionId }) {
  const rows = samples.map(({ ref, type, startAt, endAt, value }) => ({
    date,
    sampleRef: ref,
    sampleType: type,
    startAt,
    endAt,
    value,
    missionId,
  }));
  return insertRows(connection, "healthDecisions", rows);
}
