// Prints the OpenAPI document that the route schemas define.
import { buildApp } from "../app.js";

const app = buildApp({ store: null, forecastSource: null, rateLimits: {} });
await app.ready();
console.log(JSON.stringify(app.swagger()));
