import { parseISO } from "date-fns/parseISO";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createTaskQueue } from "../utils/createTaskQueue";

const CHANNEL_ID = "reminders";

function buildTrigger(localDateTime) {
  const date = parseISO(localDateTime);
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === "android") return { type: DATE, date, channelId: CHANNEL_ID };
  // iOS turns a DATE trigger into a countdown. A CALENDAR trigger follows the device's zone.
  return {
    type: CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}

export function createNotifier() {
  const enqueueTask = createTaskQueue();
  // Identifier to serialized request. A request left by an earlier process maps to null.
  let scheduledRequests = null;

  async function applySchedule(reminders) {
    if (scheduledRequests === null) {
      const pendingRequests = await Notifications.getAllScheduledNotificationsAsync();
      scheduledRequests = new Map(pendingRequests.map(({ identifier }) => [identifier, null]));
    }
    for (const identifier of [...scheduledRequests.keys()]) {
      if (reminders.some(({ id }) => id === identifier)) continue;
      await Notifications.cancelScheduledNotificationAsync(identifier);
      scheduledRequests.delete(identifier);
    }
    for (const { id, localDateTime, title, body } of reminders) {
      const request = {
        identifier: id,
        content: { title, body, sound: true },
        trigger: buildTrigger(localDateTime),
      };
      const serializedRequest = JSON.stringify(request);
      if (scheduledRequests.get(id) === serializedRequest) continue;
      // Scheduling an existing identifier replaces its request on both platforms.
      await Notifications.scheduleNotificationAsync(request);
      scheduledRequests.set(id, serializedRequest);
    }
  }

  return {
    async requestPermission() {
      // Android 13 and later show the prompt only after a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: "Reminders",
        importance: Notifications.AndroidImportance.DEFAULT,
      });
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    replaceSchedule: (reminders) => enqueueTask(() => applySchedule(reminders)),
  };
}
