import { openURL } from "expo-linking";
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
} from "react-native-health-connect";
import { countMinutesBetween } from "../rules/health/samples";

const RECORD_TYPES = {
  workout: "ExerciseSession",
  water: "Hydration",
  mindful: "MindfulnessSession",
};
const PROVIDER_STORE_URL = "market://details?id=com.google.android.apps.healthdata";

async function isSdkAvailable() {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
}

async function readAllPages(recordType, { startDate, endDate }) {
  const timeRangeFilter = {
    operator: "between",
    startTime: startDate.toISOString(),
    endTime: endDate.toISOString(),
  };
  let page = await readRecords(recordType, { timeRangeFilter });
  const records = [...page.records];
  // The last page's token is null or, on Android 13 and earlier, can be empty.
  while (page.pageToken) {
    page = await readRecords(recordType, { timeRangeFilter, pageToken: page.pageToken });
    records.push(...page.records);
  }
  return records;
}

/** The Health Connect implementation of the interface in health.js. */
export const health = {
  name: "Health Connect",
  accessHelp:
    "In Health Connect, open App permissions, then Cairnlight, and allow Exercise, Hydration and Mindfulness.",

  async getAccess() {
    const status = await getSdkStatus();
    if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE) return "unavailable";
    if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) return "updateRequired";
    await initialize();
    return (await getGrantedPermissions()).length > 0 ? "readable" : "notGranted";
  },

  async requestAccess() {
    if (!(await isSdkAvailable())) return;
    await initialize();
    await requestPermission(
      Object.values(RECORD_TYPES).map((recordType) => ({ accessType: "read", recordType })),
    );
  },

  async readSamples(type, range) {
    const permissions = await getGrantedPermissions();
    if (!permissions.some(({ recordType }) => recordType === RECORD_TYPES[type])) return [];

    const records = await readAllPages(RECORD_TYPES[type], range);
    return records.map(({ metadata, startTime, endTime, volume }) => ({
      ref: metadata.id,
      type,
      startAt: startTime,
      endAt: endTime,
      value: type === "water" ? volume.inMilliliters : countMinutesBetween(startTime, endTime),
      origin: metadata.dataOrigin,
    }));
  },

  async openStore() {
    if (await isSdkAvailable()) openHealthConnectSettings();
    else await openURL(PROVIDER_STORE_URL);
  },
};
