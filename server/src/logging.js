import { LogController } from "fastify";

// URLs hold coordinates and media ids, and a PostgreSQL error's other fields quote row values.
const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
};

/** Returns the Fastify options for a log that holds no token, address, URL or body. */
export function getLoggingOptions(level) {
  return {
    logger: { level, serializers },
    logController: new LogController({ disableRequestLogging: true }),
  };
}

/** Fastify onResponse hook. */
export function logResponse(request, reply, done) {
  request.log.debug({ req: request, status: reply.statusCode, elapsedMs: reply.elapsedTime });
  done();
}
