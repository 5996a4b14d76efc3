// Browser tests listen on consecutive loopback ports starting at E2E_PORT.
const DEV_PORT = Number(process.env.E2E_PORT ?? 4310);
const RELEASE_PORT = DEV_PORT + 1;
const BACKEND_PORT = DEV_PORT + 2;

module.exports = {
  BACKEND_PORT,
  DEV_PORT,
  RELEASE_PORT,
  BACKEND_URL: `http://127.0.0.1:${BACKEND_PORT}`,
  DEV_URL: `http://127.0.0.1:${DEV_PORT}`,
  RELEASE_URL: `http://127.0.0.1:${RELEASE_PORT}`,
};
