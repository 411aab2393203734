import { FakeLifecycle } from "~/test/fakes/FakeLifecycle";

import { createAndroidClock } from "./androidClock";

function subscribeToClock() {
  const lifecycle = new FakeLifecycle();
  const listener = jest.fn();
  const unsubscribe = createAndroidClock(lifecycle).subscribe(listener);
  return { lifecycle, listener, unsubscribe };
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-15T14:00:45") }));
afterEach(() => jest.useRealTimers());

it.each([
  [14_999, 0],
  [15_000, 1],
  [75_000, 2],
])("notifies at each minute boundary: %i ms after 14:00:45, %i calls", (elapsedMs, expectedCallCount) => {
  const { listener } = subscribeToClock();

  jest.advanceTimersByTime(elapsedMs);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

it("notifies on a return to the foreground and keeps one timer", () => {
  const { lifecycle, listener } = subscribeToClock();

  lifecycle.setActive(false);
  lifecycle.setActive(true);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(1);
});

it("stops notifying after unsubscribe", () => {
  const { lifecycle, listener, unsubscribe } = subscribeToClock();

  unsubscribe();
  lifecycle.setActive(true);
  jest.advanceTimersByTime(120_000);

  expect(listener).not.toHaveBeenCalled();
});
