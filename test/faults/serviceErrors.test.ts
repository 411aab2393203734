import { deleteNote } from "@/store/notes/noteThunks";
import { suppressWarnings } from "~/test/support/suppressWarnings";
import { NOTE_ID, startDevice } from "~/test/support/TestDevice";

let device;
suppressWarnings();

beforeEach(async () => {
  device = await startDevice();
  await device.services.widgets.requestPin(NOTE_ID);
  await device.setReminder("milk");
});

function rejectNextCall(serviceName, methodName) {
  jest.spyOn(device.services[serviceName], methodName).mockRejectedValueOnce(new Error(`${methodName} failed`));
}

it.each([
  ["reminderScheduler", "cancel"],
  ["widgets", "updateWidgets"],
])("sends a deletion again after %s.%s fails", async (serviceName, methodName) => {
  rejectNextCall(serviceName, methodName);
  await device.dispatch(deleteNote(NOTE_ID));

  await device.resumeApp();

  expect(device.scheduler.state.get().entries).toEqual([]);
  expect(device.services.widgets.getView(1).kind).toBe("removed");
});

it.each([
  ["eventQueue", "readEvents"],
  ["eventQueue", "acknowledgeEvents"],
  ["missedReminderNotifier", "showMissedReminders"],
])("drains the event queue after %s.%s fails", async (serviceName, methodName) => {
  rejectNextCall(serviceName, methodName);
  await device.rebootAt("2027-01-13T20:00");

  await device.resumeApp();

  expect(device.getReminder("milk").state).toBe("dismissed");
  expect(await device.services.eventQueue.readEvents()).toEqual([]);
});
