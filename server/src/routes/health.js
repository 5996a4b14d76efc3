import { buildErrorSchemas, buildObjectSchema } from "./schemas.js";

const schema = {
  operationId: "getHealth",
  summary: "Check that the server can reach its database",
  security: [],
  response: {
    200: { description: "Healthy", ...buildObjectSchema({ status: { type: "string" } }) },
    ...buildErrorSchemas(["unavailable"]),
  },
};

export async function registerHealthRoute(app, { store }) {
  app.get("/health", { schema, config: { rateLimit: false } }, async () => {
    await store.checkHealth();
    return { status: "ok" };
  });
}
