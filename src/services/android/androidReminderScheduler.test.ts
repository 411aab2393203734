import { remindersModule } from "~/modules/stickler/src/RemindersModule";

import { androidReminderScheduler } from "./androidReminderScheduler";

jest.mock("~/modules/stickler/src/RemindersModule", () => ({
  remindersModule: { schedule: jest.fn(), rescheduleAll: jest.fn(), snooze: jest.fn() },
}));

it("exchanges one request and its result as JSON", async () => {
  remindersModule.schedule.mockResolvedValue('{"reminderId":"reminder-1","exact":false,"pendingAtMs":null}');

  const result = await androidReminderScheduler.schedule({ reminderId: "reminder-1", noteId: null });

  expect(remindersModule.schedule).toHaveBeenCalledWith('{"reminderId":"reminder-1","noteId":null}');
  expect(result).toEqual({ reminderId: "reminder-1", exact: false, pendingAtMs: null });
});

it("exchanges all requests and their results as JSON arrays", async () => {
  remindersModule.rescheduleAll.mockResolvedValue('[{"reminderId":"reminder-1","exact":true,"pendingAtMs":1799852400000}]');

  const results = await androidReminderScheduler.rescheduleAll([{ reminderId: "reminder-1" }]);

  expect(remindersModule.rescheduleAll).toHaveBeenCalledWith('[{"reminderId":"reminder-1"}]');
  expect(results).toEqual([{ reminderId: "reminder-1", exact: true, pendingAtMs: 1799852400000 }]);
});

it("sends the end of a snooze in epoch milliseconds", async () => {
  await androidReminderScheduler.snooze(2, new Date("2027-01-13T15:00Z"));

  expect(remindersModule.snooze).toHaveBeenCalledWith(2, 1799852400000);
});
