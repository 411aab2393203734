import type { AdSlot } from "@/services/AdSlot";
import type { DeviceServices } from "@/services/DeviceServices";

import { FakeAlarmSoundService } from "./FakeAlarmSoundService";
import { FakeArchiveService } from "./FakeArchiveService";
import { FakeAudioPlayback } from "./FakeAudioPlayback";
import { FakeClock } from "./FakeClock";
import { FakeDateTimeDialogs } from "./FakeDateTimeDialogs";
import { FakeEventQueue } from "./FakeEventQueue";
import { FakeFileDialogs } from "./FakeFileDialogs";
import { FakeFileStore } from "./FakeFileStore";
import { FakeLaunchService } from "./FakeLaunchService";
import { FakeLifecycle } from "./FakeLifecycle";
import { FakeMissedReminderNotifier } from "./FakeMissedReminderNotifier";
import { FakeNetworkService } from "./FakeNetworkService";
import { FakePermissionService } from "./FakePermissionService";
import { FakeReminderScheduler } from "./FakeReminderScheduler";
import { FakeVoiceRecorder } from "./FakeVoiceRecorder";
import { FakeWidgetService } from "./FakeWidgetService";

const LOCALE_PREFERENCES = { languageTag: "en-GB", timeZone: "Europe/London", uses24HourClock: true, firstWeekday: 1 };

const AD_SLOT_WITHOUT_CONSENT: AdSlot = {
  load: async () => false,
  Banner: () => null,
  subscribe: () => () => {},
  isPrivacyOptionsRequired: async () => false,
  showPrivacyOptions: async () => {},
};

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Returns one phone's worth of connected fakes. They outlive the app's process, as the real services' data does. */
export function createFakeServices(files = new FakeFileStore()) {
  const clock = new FakeClock();
  const lifecycle = new FakeLifecycle();
  const eventQueue = new FakeEventQueue(clock);
  const permissions = new FakePermissionService(lifecycle);
  let idCount = 0;

  return {
    adSlot: AD_SLOT_WITHOUT_CONSENT,
    alarmSounds: new FakeAlarmSoundService(),
    appVersion: "1.2.3",
    archives: new FakeArchiveService(files),
    audioPlayback: new FakeAudioPlayback(files),
    clock,
    createId: () => `id-${(idCount += 1)}`,
    dateTimeDialogs: new FakeDateTimeDialogs(),
    eventQueue,
    fileDialogs: new FakeFileDialogs(files),
    files,
    haptics: { playEffect: () => {} },
    launch: new FakeLaunchService(),
    lifecycle,
    locale: { getPreferences: () => LOCALE_PREFERENCES },
    missedReminderNotifier: new FakeMissedReminderNotifier(),
    network: new FakeNetworkService(),
    permissions,
    reminderScheduler: new FakeReminderScheduler(clock, eventQueue, permissions),
    voiceRecorder: new FakeVoiceRecorder(clock, files),
    widgets: new FakeWidgetService(clock, eventQueue),
  } satisfies DeviceServices;
}
