import { strFromU8, strToU8 } from "fflate";
import * as v from "valibot";
import { listMediaPaths } from "../../storage/snapshotQueries";
import BackupError from "../BackupError";
import { challengeSchema, dateSchema, hasUniqueKeys } from "./challengeSchema";

export const SNAPSHOT_HEADER = { format: "cairnlight-journey", version: 1 };
export const MAX_SNAPSHOT_JSON_BYTES = 64 * 1024 * 1024;

// The tables whose primary key spans all challenges.
const ID_TABLES = ["missions", "amounts", "media", "postcards"];

function hasUniqueIds({ challenges }) {
  const tables = ID_TABLES.map((table) => challenges.flatMap((challenge) => challenge[table]));
  return [challenges, ...tables].every((rows) => hasUniqueKeys(rows, ["id"]));
}

function hasAtMostOneOpenChallenge({ challenges }) {
  return challenges.filter(({ endedOn }) => endedOn === null).length <= 1;
}

function hasOnlyReferencedFiles({ challenges, files }) {
  const referencedPaths = new Set(listMediaPaths(challenges.flatMap(({ media }) => media)));
  return hasUniqueKeys(files, ["path"]) && files.every(({ path }) => referencedPaths.has(path));
}

const fileSchema = v.object({
  path: v.string(),
  size: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
});

const snapshotSchema = v.pipe(
  v.object({
    format: v.literal(SNAPSHOT_HEADER.format),
    version: v.literal(SNAPSHOT_HEADER.version),
    savedOn: dateSchema,
    trialStartDate: dateSchema,
    files: v.array(fileSchema),
    challenges: v.pipe(v.array(challengeSchema), v.nonEmpty()),
  }),
  v.check(hasUniqueIds, "An id is used twice"),
  v.check(hasAtMostOneOpenChallenge, "More than one challenge has endedOn null"),
  v.check(hasOnlyReferencedFiles, "A path in files is repeated or not in a media row"),
);

/** Passes the JSON of `snapshot` to `writeBytes` one challenge at a time, awaiting each call. */
export async function serializeSnapshot({ challenges, ...otherFields }, writeBytes) {
  let byteCount = 0;

  async function writeText(text) {
    const bytes = strToU8(text);
    byteCount += bytes.length;
    if (byteCount > MAX_SNAPSHOT_JSON_BYTES) {
      throw new BackupError("tooLarge", `Snapshot exceeds ${MAX_SNAPSHOT_JSON_BYTES} bytes`);
    }
    await writeBytes(bytes);
  }

  await writeText(`${JSON.stringify(otherFields).slice(0, -1)},"challenges":[`);
  for (const [index, challenge] of challenges.entries()) {
    await writeText(`${index > 0 ? "," : ""}\n${JSON.stringify(challenge)}`);
  }
  await writeText("\n]}\n");
}

/** Parses and validates UTF-8 JSON. Throws "foreignFile", "newerVersion" or "corrupt". */
export function parseSnapshot(bytes) {
  const json = parseJson(bytes);
  if (json?.format !== SNAPSHOT_HEADER.format) {
    throw new BackupError("foreignFile", `format is not "${SNAPSHOT_HEADER.format}"`);
  }
  if (json.version > SNAPSHOT_HEADER.version) {
    throw new BackupError("newerVersion", `Snapshot version ${json.version} is not supported`);
  }
  const { issues, output, success } = v.safeParse(snapshotSchema, json, { abortEarly: true });
  if (!success) throw new BackupError("corrupt", v.summarize(issues));
  return output;
}

function parseJson(bytes) {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch (cause) {
    throw new BackupError("corrupt", "Snapshot is not valid JSON", { cause });
  }
}
