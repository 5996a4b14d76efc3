export const API_ERRORS = {
  invalidRequest: { status: 400, message: "The request does not match the route's schema" },
  unauthorized: { status: 401, message: "Expected Authorization: Bearer <64 hex digits>" },
  noRoute: { status: 404, message: "No route matches this method and path" },
  noCopy: { status: 404, message: "No cloud copy is stored for this token" },
  noChunk: { status: 404, message: "No chunk is stored at this mediaId and chunkIndex" },
  conflict: { status: 409, message: "The request does not name the current revision" },
  missingMedia: { status: 409, message: "The media in mediaIds is absent or incomplete" },
  mediaInUse: { status: 409, message: "The current snapshot references this mediaId" },
  tooLarge: { status: 413, message: "The request body exceeds the route's size limit" },
  quotaExceeded: { status: 413, message: "The chunk would exceed this token's media quota" },
  rateLimited: { status: 429, message: "Rate limit exceeded; see the Retry-After header" },
  internal: { status: 500, message: "Internal server error" },
  unavailable: { status: 503, message: "The database is unavailable; retry later" },
  noForecast: { status: 503, message: "No current forecast is available; retry later" },
};

/** An error response. `code` is a key of API_ERRORS, and `details` are added to the body. */
export class ApiError extends Error {
  constructor(code, { message = API_ERRORS[code].message, details, cause } = {}) {
    super(message, { cause });
    this.name = "ApiError";
    this.code = code;
    this.details = details;
  }
}

/** Throws the ApiError that a store's write result names, if it names one. */
export function throwIfRefused({ errorCode, ...details }) {
  if (errorCode) throw new ApiError(errorCode, { details });
}

const SIZE_KEYWORDS = ["maxLength", "maxItems", "maxProperties"];

/** Fastify's message, completed where it does not name the cause. */
function describeRefusal({ message, statusCode, validation }) {
  if (statusCode === 415) return "Expected Content-Type: application/json";
  const propertyName = validation?.[0].params.additionalProperty;
  return propertyName ? `${message}: ${propertyName}` : message;
}

function toApiError(error) {
  if (error instanceof ApiError) return error;
  const { message, statusCode, validation } = error;
  if (statusCode === 413 || SIZE_KEYWORDS.includes(validation?.[0].keyword)) {
    return new ApiError("tooLarge", { message });
  }
  if (statusCode < 500) return new ApiError("invalidRequest", { message: describeRefusal(error) });
  return new ApiError("internal", { cause: error });
}

/** Fastify error handler. Every error body is { code, message, ...details }. */
export function handleError(error, request, reply) {
  const { cause, code, details, message } = toApiError(error);
  if (cause) request.log.error({ req: request, err: cause }, message);
  reply.code(API_ERRORS[code].status).send({ code, message, ...details });
}
