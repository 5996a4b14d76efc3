import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { createBackend } from "../services/backend";
import { readCityIndex } from "../services/cityIndex";
import { createClock } from "../services/clock";
import { haptics } from "../services/haptics";
import { location } from "../services/location";
import { logError } from "../services/logError";
import { openSystemSettings } from "../services/systemSettings";
import { openConnection } from "../storage/connection";

/** The real implementation of every service. */
export function createDeviceServices() {
  return {
    backend: createBackend({ baseUrl: process.env.EXPO_PUBLIC_BACKEND_URL }),
    // Without a Billing implementation nothing is sold and nothing locks. See docs/billing.md.
    billing: null,
    clock: createClock(),
    createId: randomUUID,
    haptics,
    keyValueStorage: AsyncStorage,
    location,
    logError,
    openConnection,
    openSystemSettings,
    readCityIndex,
  };
}
