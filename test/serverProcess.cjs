const { spawn } = require("node:child_process");
const path = require("node:path");
const { createScratchSchema } = require("./scratchSchema.cjs");

const PROJECT_DIRECTORY = path.join(__dirname, "..");

/**
 * Runs `scriptPath` on a free loopback port. Resolves to { url, getOutput, stop }.
 * A blank FORECAST_CONTACT turns weather off, so no test can reach the real forecast source.
 */
async function startServerProcess(scriptPath, env) {
  const child = spawn(process.execPath, [scriptPath], {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      HOST: "127.0.0.1",
      PORT: "0",
      LOG_LEVEL: "info",
      FORECAST_CONTACT: "",
      ...env,
    },
  });
  const exitPromise = new Promise((resolve) => child.once("close", resolve));
  let output = "";

  const url = await new Promise((resolve, reject) => {
    function appendOutput(data) {
      output += data;
      const match = output.match(/listening at (http:\/\/[\d.]+:\d+)\D/);
      if (match) resolve(match[1]);
    }
    child.stdout.on("data", appendOutput);
    child.stderr.on("data", appendOutput);
    exitPromise.then((code) => reject(new Error(`${scriptPath} exited with ${code}: ${output}`)));
  });

  return {
    url,
    getOutput: () => output,
    /** Resolves to the exit code. */
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return exitPromise;
    },
  };
}

/** Starts the in-memory stand-in. */
function startStandInServer() {
  return startServerProcess("dev/server/serve.mjs");
}

/** Starts the real server. `env` must hold DATABASE_URL. */
function startRealServer(env) {
  return startServerProcess("server/src/commands/serve.js", env);
}

/** Starts the real server on a scratch schema, which `stop` drops. `env` adds settings. */
async function startPostgresServer(env) {
  const schema = await createScratchSchema();
  const server = await startRealServer({ DATABASE_URL: schema.databaseUrl, ...env });
  return {
    ...schema,
    ...server,
    async stop() {
      await server.stop();
      await schema.dropSchema();
    },
  };
}

module.exports = { startPostgresServer, startRealServer, startServerProcess, startStandInServer };
