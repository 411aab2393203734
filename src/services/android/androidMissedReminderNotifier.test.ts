import * as Notifications from "expo-notifications";

import { createAndroidMissedReminderNotifier } from "./androidMissedReminderNotifier";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const getPostedContent = () => Notifications.scheduleNotificationAsync.mock.lastCall[0].content;

let notifier;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([]);
  notifier = createAndroidMissedReminderNotifier();
});

afterEach(() => jest.useRealTimers());

it("posts the notification immediately on its own channel", async () => {
  await notifier.showMissedReminders(["08:00 · Pills"]);

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith("missed-reminders", {
    name: "Missed reminders",
    importance: 6,
  });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "missed-reminders",
    content: { title: "You missed a reminder", body: "08:00 · Pills" },
    trigger: { channelId: "missed-reminders" },
  });
});

it("appends to the items of the notification that is still shown", async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request: { identifier: "other", content: { body: "Call the plumber" } } },
    { request: { identifier: "missed-reminders", content: { body: "07:00 · Bins\n08:00 · Pills" } } },
  ]);

  await notifier.showMissedReminders(["09:00 · Dentist"]);

  expect(getPostedContent()).toEqual({ title: "You missed 3 reminders", body: "07:00 · Bins\n08:00 · Pills\n09:00 · Dentist" });
});

it("keeps the items of a notification that the system does not list yet", async () => {
  await Promise.all([notifier.showMissedReminders(["07:00 · Bins"]), notifier.showMissedReminders(["08:00 · Pills"])]);

  expect(getPostedContent().body).toBe("07:00 · Bins\n08:00 · Pills");
});

it("omits the items of a dismissed notification", async () => {
  await notifier.showMissedReminders(["07:00 · Bins"]);
  jest.advanceTimersByTime(5_000);

  await notifier.showMissedReminders(["08:00 · Pills"]);

  expect(getPostedContent().body).toBe("08:00 · Pills");
});

it("writes an item that contains a line break on one row", async () => {
  await notifier.showMissedReminders(["08:00 · Pills\nwith food"]);

  expect(getPostedContent().body).toBe("08:00 · Pills with food");
});
