// Migrates the database and serves the API. The settings are listed in docs/server.md.
import { buildApp } from "../app.js";
import { scheduleCleanup } from "../cleanup.js";
import { readConfig } from "../config.js";
import { migrateDatabase } from "../postgres/database.js";
import { createPostgresStore } from "../postgres/store.js";
import { createMetNorwaySource } from "../weather/metNorwaySource.js";
import { runCommand } from "./runCommand.js";

await runCommand("Cannot start the server", async () => {
  const { address, database, forecast, http } = readConfig();
  await migrateDatabase(database.databaseUrl);

  const store = createPostgresStore(database);
  const forecastSource = forecast.contact ? createMetNorwaySource(forecast) : null;
  const app = buildApp({ ...http, store, forecastSource });
  if (!forecastSource) app.log.warn("FORECAST_CONTACT is unset, so GET /weather returns 503");

  const stopCleanup = scheduleCleanup(store, app.log);
  app.addHook("onClose", async () => {
    stopCleanup();
    await store.close();
  });
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => app.close());
  await app.listen(address);
});
