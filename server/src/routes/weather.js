import { createNumberParser } from "./numberParser.js";
import { buildErrorSchemas, buildObjectSchema } from "./schemas.js";

const schema = {
  operationId: "getWeather",
  summary: "Read the current weather at a location",
  security: [],
  querystring: buildObjectSchema({
    lat: { type: "number", minimum: -90, maximum: 90 },
    lon: { type: "number", minimum: -180, maximum: 180 },
  }),
  response: {
    200: {
      description: "The weather, and the credit to display with it",
      ...buildObjectSchema({
        symbolCode: { type: "string" },
        cloudPct: { type: "number" },
        tempC: { type: "number" },
        credit: buildObjectSchema({ text: { type: "string" }, url: { type: "string" } }),
      }),
    },
    ...buildErrorSchemas(["invalidRequest", "rateLimited", "noForecast", "unavailable"]),
  },
};

export async function registerWeatherRoute(app, { weatherService, maxPerMinute }) {
  const config = { rateLimit: { max: maxPerMinute, timeWindow: "1 minute" } };
  const preValidation = createNumberParser("query", ["lat", "lon"]);
  app.get("/weather", { schema, config, preValidation }, ({ query }) =>
    weatherService.getWeather(query),
  );
}
