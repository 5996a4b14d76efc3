import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createNotifier } from "../../services/notifier";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { CALENDAR: "calendar", DATE: "date" },
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => [{ identifier: "reminder-2027-01-12" }]),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const REMINDER = {
  id: "reminder-2027-01-13",
  localDateTime: "2027-01-13T20:00",
  title: "Title",
  body: "Body",
};

const getScheduledTrigger = () => Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger;

afterEach(() => {
  jest.clearAllMocks();
  Platform.OS = "ios";
});

test("iOS gets a calendar trigger without a fixed zone", async () => {
  await createNotifier().replaceSchedule([REMINDER]);
  expect(getScheduledTrigger()).toEqual({
    type: "calendar",
    year: 2027,
    month: 1,
    day: 13,
    hour: 20,
    minute: 0,
  });
});

test("Android gets the instant in the current zone, on the reminder channel", async () => {
  Platform.OS = "android";
  await createNotifier().replaceSchedule([REMINDER]);
  expect(getScheduledTrigger()).toEqual({
    type: "date",
    date: new Date("2027-01-13T19:00Z"),
    channelId: "reminders",
  });
});

test("a request from an earlier process is cancelled if it is no longer planned", async () => {
  await createNotifier().replaceSchedule([REMINDER]);
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([
    ["reminder-2027-01-12"],
  ]);
});

test("an unchanged request is not scheduled again", async () => {
  const notifier = createNotifier();
  await Promise.all([notifier.replaceSchedule([REMINDER]), notifier.replaceSchedule([REMINDER])]);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test("the channel is created before the permission is requested", async () => {
  await createNotifier().requestPermission();
  const [channelCallOrder] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [permissionCallOrder] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelCallOrder).toBeLessThan(permissionCallOrder);
});
