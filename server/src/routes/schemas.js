import { API_ERRORS } from "../errors.js";

export const OPENAPI_HEADER = {
  openapi: "3.1.0",
  info: {
    title: "Cairnlight API",
    description: "The encrypted cloud copy, feedback and weather.",
    version: "1.0.0",
  },
  components: {
    securitySchemes: {
      installToken: { type: "http", scheme: "bearer", bearerFormat: "64 hex digits" },
    },
  },
  security: [{ installToken: [] }],
};

// The "uuid" format also accepts a urn:uuid: prefix, which PostgreSQL rejects.
export const uuidSchema = {
  type: "string",
  pattern: "^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$",
};

export const mediaIdSchema = { type: "string", pattern: "^[A-Za-z0-9_-]{1,64}$" };

export const noContentSchema = { type: "null", description: "Done" };

/** An object with no other properties than those given. */
export function buildObjectSchema(requiredProperties, optionalProperties = {}) {
  return {
    type: "object",
    required: Object.keys(requiredProperties),
    properties: { ...requiredProperties, ...optionalProperties },
    additionalProperties: false,
  };
}

/** Returns the response schemas for `errorCodes`, by status. A 409 adds `conflictProperties`. */
export function buildErrorSchemas(errorCodes, conflictProperties) {
  const statuses = new Set(errorCodes.map((code) => API_ERRORS[code].status));
  const entries = [...statuses].map((status) => {
    const codes = errorCodes.filter((code) => API_ERRORS[code].status === status);
    const schema = buildObjectSchema(
      { code: { type: "string", enum: codes }, message: { type: "string" } },
      status === 409 ? conflictProperties : {},
    );
    const description = codes.map((code) => API_ERRORS[code].message).join(". ");
    return [status, { description, ...schema }];
  });
  return Object.fromEntries(entries);
}

/** As `buildErrorSchemas`, with the errors that every cloud copy route can return. */
export function buildBackupErrorSchemas(errorCodes, conflictProperties) {
  const commonCodes = ["invalidRequest", "unauthorized", "rateLimited", "unavailable"];
  return buildErrorSchemas([...commonCodes, ...errorCodes], conflictProperties);
}
