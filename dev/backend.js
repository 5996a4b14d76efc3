import Constants from "expo-constants";
import { createBackend } from "../services/backend";
import { getDevSetting } from "./devSettings";
import { CONDITIONS_HEADER } from "./server/conditionsHeader.mjs";

/** `npm run dev` serves the stand-in on the host that serves the bundle. */
function getStandInUrl() {
  const port = process.env.EXPO_PUBLIC_STAND_IN_PORT;
  if (!port) return null;
  const bundleHost = Constants.expoConfig.hostUri ?? globalThis.location.host;
  return `http://${new URL(`http://${bundleHost}`).hostname}:${port}`;
}

function fetchWithConditions(url, requestInit) {
  const conditions = JSON.stringify({
    delayMs: getDevSetting("backendDelayMs"),
    isFailing: getDevSetting("backendFailure"),
    weather: getDevSetting("backendWeather"),
  });
  const headers = { ...requestInit.headers, [CONDITIONS_HEADER]: conditions };
  return fetch(url, { ...requestInit, headers });
}

/** The real client. The `backendUrl` dev setting is read once, at launch. */
export function createDevBackend() {
  const baseUrl =
    getDevSetting("backendUrl") ?? process.env.EXPO_PUBLIC_BACKEND_URL ?? getStandInUrl();
  return createBackend({ baseUrl, fetch: fetchWithConditions });
}
