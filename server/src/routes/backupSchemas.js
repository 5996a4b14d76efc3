import {
  MAX_BACKUP_MEDIA_COUNT,
  MAX_CHUNKS_PER_MEDIA,
  MAX_SEALED_TITLE_BYTES,
  MAX_SNAPSHOT_BYTES,
} from "../../../rules/limits.js";
import {
  buildBackupErrorSchemas,
  buildObjectSchema,
  mediaIdSchema,
  noContentSchema,
  uuidSchema,
} from "./schemas.js";

const MAX_DAY_COUNT = 1_000_000;
const MAX_MEDIA_ENTRY_BYTES = 128;

const getBase64Length = (byteCount) => Math.ceil(byteCount / 3) * 4;

export const MAX_BACKUP_BODY_BYTES =
  getBase64Length(MAX_SNAPSHOT_BYTES + MAX_SEALED_TITLE_BYTES) +
  MAX_BACKUP_MEDIA_COUNT * MAX_MEDIA_ENTRY_BYTES;

function buildCiphertextSchema(maxByteCount) {
  return {
    type: "string",
    description: "Ciphertext in base64",
    maxLength: getBase64Length(maxByteCount),
    pattern: "^[A-Za-z0-9+/]+={0,2}$",
  };
}

const summaryProperties = {
  title: buildCiphertextSchema(MAX_SEALED_TITLE_BYTES),
  dayCount: { type: "integer", minimum: 0, maximum: MAX_DAY_COUNT },
  date: { type: "string", format: "date", description: "The phone's local date" },
};

const contentProperties = {
  snapshot: buildCiphertextSchema(MAX_SNAPSHOT_BYTES),
  media: {
    type: "array",
    description: "Every media that the snapshot references",
    maxItems: MAX_BACKUP_MEDIA_COUNT,
    items: buildObjectSchema({
      id: mediaIdSchema,
      chunkCount: { type: "integer", minimum: 1, maximum: MAX_CHUNKS_PER_MEDIA },
    }),
  },
};

const writeIdSchema = {
  ...uuidSchema,
  type: ["string", "null"],
  description: "Chosen by the client, to recognise its own write after a dropped response",
};

const metadataSchema = {
  description: "The current copy's metadata",
  ...buildObjectSchema({
    revision: uuidSchema,
    writeId: writeIdSchema,
    ...summaryProperties,
    savedAt: { type: "string", format: "date-time" },
  }),
};

const currentSchema = { ...metadataSchema, type: ["object", "null"] };

export const getBackupSchema = {
  operationId: "getBackup",
  summary: "Read the cloud copy's metadata",
  response: { 200: metadataSchema, ...buildBackupErrorSchemas(["noCopy"]) },
};

export const getSnapshotSchema = {
  operationId: "getSnapshot",
  summary: "Read the snapshot with its metadata and media list",
  response: {
    200: {
      description: "The current copy",
      ...buildObjectSchema({ ...metadataSchema.properties, ...contentProperties }),
    },
    ...buildBackupErrorSchemas(["noCopy"]),
  },
};

export const putBackupSchema = {
  operationId: "putBackup",
  summary: "Make a snapshot current, and delete the media that only the previous one referenced",
  body: buildObjectSchema(
    { ...summaryProperties, ...contentProperties },
    {
      baseRevision: {
        ...uuidSchema,
        type: ["string", "null"],
        default: null,
        description: "The revision that this write replaces, or null to create the copy",
      },
      writeId: { ...writeIdSchema, default: null },
    },
  ),
  response: {
    200: metadataSchema,
    ...buildBackupErrorSchemas(["conflict", "missingMedia", "tooLarge"], {
      current: currentSchema,
      mediaIds: { type: "array", items: mediaIdSchema },
    }),
  },
};

export const deleteBackupSchema = {
  operationId: "deleteBackup",
  summary: "Delete the cloud copy and all of its media",
  querystring: buildObjectSchema(
    {},
    { revision: { ...uuidSchema, description: "The current revision. Required if a copy exists" } },
  ),
  response: {
    204: noContentSchema,
    ...buildBackupErrorSchemas(["conflict"], { current: currentSchema }),
  },
};
