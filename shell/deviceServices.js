import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { createBackend } from "../services/backend";
import { cipher } from "../services/cipher";
import { readCityIndex } from "../services/cityIndex";
import { createClock } from "../services/clock";
import { documents } from "../services/documents";
import { haptics } from "../services/haptics";
import { health } from "../services/health";
import { location } from "../services/location";
import { logError } from "../services/logError";
import { createNotifier } from "../services/notifier";
import { secretStore } from "../services/secretStore";
import { sharing } from "../services/sharing";
import { speechRecognition } from "../services/speechRecognition";
import { speechSynthesis } from "../services/speechSynthesis";
import { openSystemSettings } from "../services/systemSettings";
import { createTimeZoneMonitor } from "../services/timeZone";
import { openConnection } from "../storage/connection";
import { mediaFiles } from "../storage/mediaFiles";
import { widgetHost } from "../widgets/widgetHost";

/** The real implementation of every service. */
export function createDeviceServices() {
  return {
    backend: createBackend({ baseUrl: process.env.EXPO_PUBLIC_BACKEND_URL }),
    // Without a Billing implementation nothing is sold and nothing locks. See docs/billing.md.
    billing: null,
    cipher,
    clock: createClock(),
    createId: randomUUID,
    documents,
    haptics,
    health,
    keyValueStorage: AsyncStorage,
    loadMediaTools: () => import("../services/mediaTools"),
    location,
    logError,
    mediaFiles,
    notifier: createNotifier(),
    openConnection,
    openSystemSettings,
    readCityIndex,
    secretStore,
    sharing,
    speechRecognition,
    speechSynthesis,
    timeZoneMonitor: createTimeZoneMonitor(),
    widgetHost,
  };
}
