import { MAX_CHUNK_BYTES, MAX_CHUNKS_PER_MEDIA } from "../../../rules/limits.js";
import { ApiError, throwIfRefused } from "../errors.js";
import { createNumberParser } from "./numberParser.js";
import {
  buildBackupErrorSchemas,
  buildObjectSchema,
  mediaIdSchema,
  noContentSchema,
} from "./schemas.js";

const CHUNK_PATH = "/backup/media/:mediaId/:chunkIndex";

const chunkParamsSchema = buildObjectSchema({
  mediaId: mediaIdSchema,
  chunkIndex: { type: "integer", minimum: 0, maximum: MAX_CHUNKS_PER_MEDIA - 1 },
});

const chunkBodySchema = {
  description: `1 to ${MAX_CHUNK_BYTES} bytes of ciphertext`,
  content: { "application/octet-stream": { schema: {} } },
};

const listMediaSchema = {
  operationId: "listMedia",
  summary: "List the stored media, complete or not",
  response: {
    200: {
      description: "The media in id order. An upload resumes at the index chunkCount",
      type: "array",
      items: buildObjectSchema({
        id: mediaIdSchema,
        chunkCount: { type: "integer" },
        byteCount: { type: "integer" },
      }),
    },
    ...buildBackupErrorSchemas([]),
  },
};

const putChunkSchema = {
  operationId: "putChunk",
  summary: "Append a chunk, in index order. An index that is already stored keeps its bytes",
  params: chunkParamsSchema,
  body: chunkBodySchema,
  response: {
    204: noContentSchema,
    ...buildBackupErrorSchemas(["missingMedia", "mediaInUse", "tooLarge", "quotaExceeded"], {
      mediaIds: { type: "array", items: mediaIdSchema },
    }),
  },
};

const getChunkSchema = {
  operationId: "getChunk",
  summary: "Read a chunk",
  params: chunkParamsSchema,
  response: { 200: chunkBodySchema, ...buildBackupErrorSchemas(["noChunk"]) },
};

const deleteMediaSchema = {
  operationId: "deleteMedia",
  summary: "Delete a media that the current snapshot does not reference",
  params: buildObjectSchema({ mediaId: mediaIdSchema }),
  response: { 204: noContentSchema, ...buildBackupErrorSchemas(["mediaInUse"]) },
};

export async function registerMediaRoutes(app, { store, mediaQuota }) {
  const preValidation = createNumberParser("params", ["chunkIndex"]);

  // A chunk is opaque bytes, whatever its declared content type.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, (request, bytes, done) => done(null, bytes));

  app.get("/backup/media", { schema: listMediaSchema }, ({ tokenHash }) =>
    store.listMedia(tokenHash),
  );

  app.put(
    CHUNK_PATH,
    { schema: putChunkSchema, bodyLimit: MAX_CHUNK_BYTES, preValidation },
    async ({ body: bytes, params, tokenHash }, reply) => {
      if (!bytes?.length) throw new ApiError("invalidRequest", { message: "body is empty" });
      throwIfRefused(await store.putChunk(tokenHash, { ...params, bytes }, mediaQuota));
      reply.code(204);
    },
  );

  app.get(CHUNK_PATH, { schema: getChunkSchema, preValidation }, async ({ params, tokenHash }) => {
    const bytes = await store.getChunk(tokenHash, params);
    if (!bytes) throw new ApiError("noChunk");
    return bytes;
  });

  app.delete(
    "/backup/media/:mediaId",
    { schema: deleteMediaSchema },
    async ({ params, tokenHash }, reply) => {
      throwIfRefused(await store.deleteMedia(tokenHash, params.mediaId));
      reply.code(204);
    },
  );
}
