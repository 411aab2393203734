import { eventsModule } from "~/modules/stickler/src/EventsModule";

import { androidEventQueue } from "./androidEventQueue";

jest.mock("~/modules/stickler/src/EventsModule", () => ({ eventsModule: { readEvents: jest.fn(), addListener: jest.fn() } }));

it("parses the queued events", async () => {
  eventsModule.readEvents.mockResolvedValue('[{"id":"event-1","timestampMs":1000,"type":"localDateChanged"}]');

  const events = await androidEventQueue.readEvents();

  expect(events).toEqual([{ id: "event-1", timestampMs: 1000, type: "localDateChanged" }]);
});

it("removes the native listener on unsubscribe", () => {
  const remove = jest.fn();
  eventsModule.addListener.mockReturnValue({ remove });
  const unsubscribe = androidEventQueue.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
