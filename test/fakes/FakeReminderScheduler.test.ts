import { getLocalTime } from "@/domain/time/localTime";
import scenarios from "~/test/scenarios/scheduler.json";

import { FakeClock } from "./FakeClock";
import { FakeEventQueue } from "./FakeEventQueue";
import { FakeLifecycle } from "./FakeLifecycle";
import { FakePermissionService } from "./FakePermissionService";
import { FakeReminderScheduler } from "./FakeReminderScheduler";
import { getLocalDate } from "./schedule/localDates";

const ONE_OFF = { id: 1, fireAt: "2027-01-13T15:00Z", strength: "alarm" };
const DAILY = { ...ONE_OFF, localTime: "15:00", weekdays: [0, 1, 2, 3, 4, 5, 6] };

function createDevice(startTime = "2027-01-13T14:00Z") {
  const clock = new FakeClock();
  clock.setNow(new Date(startTime));
  const eventQueue = new FakeEventQueue(clock);
  const permissions = new FakePermissionService(new FakeLifecycle());
  permissions.state.update({ notifications: "granted" });
  return { clock, eventQueue, permissions, scheduler: new FakeReminderScheduler(clock, eventQueue, permissions) };
}

function createRequest({ id, fireAt, strength, revision = 1, localTime = null, weekdays = [], snoozeUntil, doneAt }) {
  return {
    reminderId: String(id),
    noteId: "note-1",
    osAlarmId: id,
    revision,
    fireAtMs: Date.parse(fireAt),
    snoozeUntilMs: snoozeUntil ? Date.parse(snoozeUntil) : null,
    localTime,
    weekdays,
    strength,
    title: "Take the pill",
    detail: "",
    doneAtMs: doneAt ? Date.parse(doneAt) : null,
  };
}

/** Returns the ISO 8601 local time with its offset, such as "2027-01-13T10:00-05:00". */
function formatTime(timeMs) {
  const [, offsetHours, offsetMinutes] = /GMT([+-]\d\d)(\d\d)/.exec(new Date(timeMs).toTimeString());
  return `${getLocalDate(timeMs)}T${getLocalTime(new Date(timeMs))}${offsetHours}:${offsetMinutes}`.replace("+00:00", "Z");
}

function formatResult({ reminderId, exact, pendingAtMs }) {
  return `${reminderId} ${exact ? "exact" : "inexact"} ${pendingAtMs === null ? "none" : formatTime(pendingAtMs)}`;
}

function formatEvent({ type, reminderId, occurrenceAtMs, snoozeUntilMs }) {
  const timeMs = occurrenceAtMs ?? snoozeUntilMs;
  return [type, reminderId, timeMs && formatTime(timeMs)].filter(Boolean).join(" ");
}

function formatNotification({ osAlarmId, isAlarm, detail }) {
  return `${osAlarmId} ${isAlarm ? "alarm" : "standard"} ${detail}`.trim();
}

async function runStep({ scheduler, permissions, eventQueue }, { action, id, time, zone, request, requests }) {
  const actions = {
    schedule: async () => [await scheduler.schedule(createRequest(request))],
    rescheduleAll: () => scheduler.rescheduleAll(requests.map(createRequest)),
    cancel: () => scheduler.cancel(id),
    snooze: () => scheduler.snooze(id, new Date(time)),
    done: () => scheduler.applyReminderAction(id, "done"),
    dismiss: () => scheduler.applyReminderAction(id, "dismiss"),
    swipe: () => scheduler.swipeNotification(id),
    advanceTo: () => scheduler.advanceTo(new Date(time)),
    reboot: () => scheduler.reboot(new Date(time)),
    changeTime: () => scheduler.changeTime(new Date(time)),
    grantExactAccess: () => permissions.state.update({ exactGranted: true }),
    revokeExactAccess: () => permissions.state.update({ exactGranted: false }),
    blockNotifications: () => permissions.state.update({ notifications: "blocked" }),
  };
  if (zone) setTimeZone(zone);
  const results = (await actions[action]()) ?? [];
  const events = await eventQueue.readEvents();
  await eventQueue.acknowledgeEvents(events.map((event) => event.id));
  return {
    results: results.map(formatResult),
    events: events.map(formatEvent),
    notifications: scheduler.getNotifications().map(formatNotification),
    isSoundPlaying: scheduler.isSoundPlaying(),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

// SchedulerScenariosTest.kt runs the same table. A field that a step's `expected` omits must be empty or false.
describe("scheduler scenarios", () => {
  it.each(scenarios.map((scenario) => [scenario.name, scenario]))("%s", async (_name, { zone, start, steps }) => {
    setTimeZone(zone);
    const device = createDevice(start);

    const outcomes = [];
    for (const step of steps) outcomes.push(await runStep(device, step));

    const emptyOutcome = { results: [], events: [], notifications: [], isSoundPlaying: false };
    expect(outcomes).toEqual(steps.map((step) => ({ ...emptyOutcome, ...step.expected })));
  });
});

describe("advanceTo", () => {
  it("gives each event the time at which it was due", async () => {
    const { scheduler, eventQueue, clock } = createDevice();
    await scheduler.schedule(createRequest(DAILY));

    scheduler.advanceTo(new Date("2027-01-14T09:00Z"));

    const events = await eventQueue.readEvents();
    expect(events.map((event) => formatTime(event.timestampMs))).toEqual(["2027-01-13T15:00Z", "2027-01-14T00:00Z"]);
    expect(clock.getNow()).toEqual(new Date("2027-01-14T09:00Z"));
  });

  it("updates no state for the current time when nothing is due", async () => {
    const { scheduler, eventQueue, clock } = createDevice();
    await scheduler.schedule(createRequest(DAILY));
    const listener = jest.fn();
    [scheduler, eventQueue, clock].forEach((fake) => fake.state.subscribe(listener));

    scheduler.advanceTo(clock.getNow());

    expect(listener).not.toHaveBeenCalled();
  });
});

it("rings from a state that was restored from JSON", async () => {
  const source = createDevice().scheduler;
  await source.schedule(createRequest(DAILY));
  const { scheduler } = createDevice();
  scheduler.state.update(JSON.parse(JSON.stringify(source.state.get())));

  scheduler.advanceTo(new Date("2027-01-13T15:00Z"));

  expect(scheduler.isSoundPlaying()).toBe(true);
});

it("rejects requests while isScheduleFailing is true", async () => {
  const { scheduler } = createDevice();

  scheduler.isScheduleFailing = true;

  await expect(scheduler.schedule(createRequest(ONE_OFF))).rejects.toThrow("Scheduling failed");
  await expect(scheduler.rescheduleAll([])).rejects.toThrow("Scheduling failed");
});
