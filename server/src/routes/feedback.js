import { randomUUID } from "node:crypto";
import { MAX_FEEDBACK_LENGTH } from "../../../rules/limits.js";
import { buildErrorSchemas, buildObjectSchema, noContentSchema, uuidSchema } from "./schemas.js";

// Fits the longest text with every character escaped as a surrogate pair, plus diagnostics.
const MAX_BODY_BYTES = 96 * 1024;

const schema = {
  operationId: "sendFeedback",
  summary: "Store a feedback message",
  security: [],
  body: buildObjectSchema(
    { text: { type: "string", maxLength: MAX_FEEDBACK_LENGTH, pattern: "\\S" } },
    {
      id: { ...uuidSchema, description: "Idempotency key: a repeated id is stored once" },
      diagnostics: {
        type: ["object", "null"],
        maxProperties: 30,
        propertyNames: { pattern: "^[A-Za-z0-9_]{1,40}$" },
        additionalProperties: { type: "string", maxLength: 200 },
      },
    },
  ),
  response: {
    204: noContentSchema,
    ...buildErrorSchemas(["invalidRequest", "tooLarge", "rateLimited", "unavailable"]),
  },
};

/** Replaces NUL and lone surrogates, which PostgreSQL's text type cannot hold, with U+FFFD. */
function toStorableText(text) {
  return text.toWellFormed().replaceAll("\0", "\uFFFD");
}

export async function registerFeedbackRoute(app, { store, maxPerHour }) {
  const config = { rateLimit: { max: maxPerHour, timeWindow: "1 hour" } };

  app.post("/feedback", { schema, config, bodyLimit: MAX_BODY_BYTES }, async ({ body }, reply) => {
    const { id = randomUUID(), text, diagnostics = null } = body;
    await store.addFeedback({ id, text: toStorableText(text), diagnostics });
    reply.code(204);
  });
}
