import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { createClock } from "../services/clock";
import { haptics } from "../services/haptics";
import { logError } from "../services/logError";
import { openSystemSettings } from "../services/systemSettings";
import { openConnection } from "../storage/connection";

/** The real implementation of every service. */
export function createDeviceServices() {
  return {
    clock: createClock(),
    createId: randomUUID,
    haptics,
    keyValueStorage: AsyncStorage,
    logError,
    openConnection,
    openSystemSettings,
  };
}
