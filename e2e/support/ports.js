// Browser tests listen on consecutive loopback ports starting at E2E_PORT.
const DEV_PORT = Number(process.env.E2E_PORT ?? 4310);
const RELEASE_PORT = DEV_PORT + 1;

module.exports = {
  DEV_PORT,
  RELEASE_PORT,
  DEV_URL: `http://127.0.0.1:${DEV_PORT}`,
  RELEASE_URL: `http://127.0.0.1:${RELEASE_PORT}`,
};
