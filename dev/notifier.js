import { setDevSetting } from "./devSettings";

/** Records the schedule for the dev panel where the platform has no notifier. */
export const recordingNotifier = {
  requestPermission: async () => true,
  hasPermission: async () => true,
  replaceSchedule: (reminders) => setDevSetting("scheduledReminders", reminders),
};
