import { strToU8, zipSync } from "fflate";

const CHILD_TABLES = [
  "missions",
  "ticks",
  "amounts",
  "dateMarks",
  "notes",
  "guideAnswers",
  "media",
  "postcards",
];

/** Converts the result of `generateJourneyRows` to a snapshot that was saved on `today`. */
function createSnapshot(tables, { today, bytesByPath = {} }) {
  const challenges = tables.challenges.toReversed().map((challenge) => {
    const entries = CHILD_TABLES.map((table) => [
      table,
      (tables[table] ?? [])
        .filter(({ challengeId }) => challengeId === challenge.id)
        .map(({ challengeId, ...row }) => row),
    ]);
    return { ...challenge, ...Object.fromEntries(entries) };
  });
  return {
    format: "cairnlight-journey",
    version: 1,
    savedOn: today,
    trialStartDate: today,
    files: Object.entries(bytesByPath).map(([path, bytes]) => ({ path, size: bytes.length })),
    challenges,
  };
}

export function zipSnapshot(snapshot, bytesByPath = {}) {
  return zipSync({ "journey.json": strToU8(JSON.stringify(snapshot)), ...bytesByPath });
}

/** Returns the bytes of an export file. `options` is { today, bytesByPath? }. */
export function createExportFile(tables, options) {
  return Buffer.from(zipSnapshot(createSnapshot(tables, options), options.bytesByPath));
}
