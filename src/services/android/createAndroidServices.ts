import { randomUUID } from "expo-crypto";

import type { DeviceServices } from "@/services/DeviceServices";

import { createAndroidAdSlot } from "./androidAdSlot";
import { androidAlarmSounds } from "./androidAlarmSounds";
import { androidArchives } from "./androidArchives";
import { androidAudioPlayback } from "./androidAudioPlayback";
import { createAndroidClock } from "./androidClock";
import { androidDateTimeDialogs } from "./androidDateTimeDialogs";
import { androidEventQueue } from "./androidEventQueue";
import { androidFileDialogs } from "./androidFileDialogs";
import { androidFileStore } from "./androidFileStore";
import { androidHaptics } from "./androidHaptics";
import { androidLaunch } from "./androidLaunch";
import { createAndroidLifecycle } from "./androidLifecycle";
import { createAndroidLocale } from "./androidLocale";
import { createAndroidMissedReminderNotifier } from "./androidMissedReminderNotifier";
import { createAndroidNetwork } from "./androidNetwork";
import { androidPermissions } from "./androidPermissions";
import { androidReminderScheduler } from "./androidReminderScheduler";
import { androidVoiceRecorder } from "./androidVoiceRecorder";
import { androidWidgets } from "./androidWidgets";
import { getAppConfig } from "./appConfig";

/** Also runs when `EventQueueWorker` starts JavaScript, so it needs no activity and starts no timer. */
export function createAndroidServices(): DeviceServices {
  const lifecycle = createAndroidLifecycle();

  return {
    adSlot: createAndroidAdSlot(),
    alarmSounds: androidAlarmSounds,
    appVersion: getAppConfig().version,
    archives: androidArchives,
    audioPlayback: androidAudioPlayback,
    clock: createAndroidClock(lifecycle),
    createId: randomUUID,
    dateTimeDialogs: androidDateTimeDialogs,
    eventQueue: androidEventQueue,
    fileDialogs: androidFileDialogs,
    files: androidFileStore,
    haptics: androidHaptics,
    launch: androidLaunch,
    lifecycle,
    locale: createAndroidLocale(lifecycle),
    missedReminderNotifier: createAndroidMissedReminderNotifier(),
    network: createAndroidNetwork(),
    permissions: androidPermissions,
    reminderScheduler: androidReminderScheduler,
    voiceRecorder: androidVoiceRecorder,
    widgets: androidWidgets,
  };
}
