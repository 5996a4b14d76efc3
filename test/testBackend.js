import { runInThisContext } from "node:vm";
import { createBackend } from "../services/backend";
import { startStandInServer } from "./serverProcess.cjs";

// Inside Jest's sandbox, the global is Expo's fetch over a mocked native module.
const nodeFetch = runInThisContext("fetch");

/** Starts the stand-in. Resolves to { backend, url, stop }, where `backend` is the real client. */
export async function startTestBackend() {
  const { url, stop } = await startStandInServer();
  return { backend: createBackend({ baseUrl: url, fetch: nodeFetch }), url, stop };
}
