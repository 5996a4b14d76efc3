import * as v from "valibot";
import { toLocalDate } from "../../rules/dates";
import { readAppState } from "../../storage/appStateQueries";
import { readChallenges } from "../../storage/challengeQueries";
import { listMediaPaths, readSnapshotTables } from "../../storage/snapshotQueries";
import { challengeSchema } from "./challengeSchema";
import { SNAPSHOT_HEADER } from "./snapshotFormat";

async function listExistingFiles(mediaFiles, challenges) {
  const files = [];
  for (const path of listMediaPaths(challenges.flatMap(({ media }) => media))) {
    const size = await mediaFiles.getSize(path);
    if (size !== null) files.push({ path, size });
  }
  return files;
}

/**
 * Reads the whole journey, current challenge first. Each challenge is a separate database task,
 * so a tick waits for one challenge at most. Validating here guarantees that it can be read back.
 */
export async function readSnapshot({ clock, database, mediaFiles }) {
  const savedOn = toLocalDate(clock.now());
  const challenges = [];
  for (const challenge of await database.read(readChallenges)) {
    const tables = await database.read((connection) =>
      readSnapshotTables(connection, challenge.id),
    );
    challenges.push(v.parse(challengeSchema, { ...challenge, ...tables }));
  }
  const { trialStartDate } = await database.read(readAppState);
  const files = await listExistingFiles(mediaFiles, challenges);
  return { ...SNAPSHOT_HEADER, savedOn, trialStartDate, files, challenges };
}
