import { SECOND_MS } from "@/domain/time/durations";
import { version } from "~/package.json";
import { createFakeServices } from "~/test/fakes/createFakeServices";
import type { FakeFileStore } from "~/test/fakes/FakeFileStore";

import { FakeAdSlot } from "./FakeAdSlot";
import { browserDateTimeDialogs } from "./services/browserDateTimeDialogs";
import { connectAlarmSound } from "./services/connectAlarmSound";
import { connectSystemPages } from "./services/connectSystemPages";
import { createBrowserFileDialogs } from "./services/createBrowserFileDialogs";
import { persistStates } from "./services/persistStates";

export type PreviewServices = ReturnType<typeof createPreviewServices>;

/** Returns the test fakes, running in real time, audible, and with state that survives a reload. */
export function createPreviewServices(files: FakeFileStore) {
  const services = {
    ...createFakeServices(files),
    adSlot: new FakeAdSlot(),
    appVersion: version,
    createId: () => crypto.randomUUID(),
    dateTimeDialogs: browserDateTimeDialogs,
    fileDialogs: createBrowserFileDialogs(files),
  };
  const { adSlot, clock, eventQueue, lifecycle, missedReminderNotifier, network, permissions, reminderScheduler, widgets } =
    services;

  persistStates({ adSlot, clock, eventQueue, missedReminderNotifier, network, permissions, reminderScheduler, widgets });
  connectAlarmSound(services);
  connectSystemPages(permissions, adSlot);
  document.addEventListener("visibilitychange", () => lifecycle.setActive(!document.hidden));
  setInterval(() => {
    reminderScheduler.advanceTo(clock.getNow());
    // Notifies the clock's subscribers that time has passed.
    clock.state.update({});
  }, SECOND_MS / 2);

  return services;
}
