import AsyncStorage from "@react-native-async-storage/async-storage";
import { useSyncExternalStore } from "react";

// The state of the stand-ins. It is stored apart from the app's state and survives a reload.
const STORAGE_KEY = "cairnlight-dev-settings";

const listeners = new Set();
let settings = {};

export async function loadDevSettings() {
  settings = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? "{}");
}

export function getDevSetting(name) {
  return settings[name];
}

export async function setDevSetting(name, value) {
  settings = { ...settings, [name]: value };
  listeners.forEach((listener) => listener(name));
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}

/** Calls `listener` with the name of each changed setting. Returns the unsubscribe function. */
export function subscribeToDevSettings(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useDevSetting(name) {
  return useSyncExternalStore(subscribeToDevSettings, () => getDevSetting(name));
}
