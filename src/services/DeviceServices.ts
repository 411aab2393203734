import type { AdSlot } from "./AdSlot";
import type { AlarmSoundService } from "./AlarmSoundService";
import type { AppLifecycle } from "./AppLifecycle";
import type { ArchiveService } from "./ArchiveService";
import type { AudioPlayback } from "./AudioPlayback";
import type { Clock } from "./Clock";
import type { DateTimeDialogs } from "./DateTimeDialogs";
import type { FileDialogs } from "./FileDialogs";
import type { FileStore } from "./FileStore";
import type { Haptics } from "./Haptics";
import type { LaunchService } from "./LaunchService";
import type { LocaleService } from "./LocaleService";
import type { MissedReminderNotifier } from "./MissedReminderNotifier";
import type { NativeEventQueue } from "./NativeEventQueue";
import type { NetworkService } from "./NetworkService";
import type { PermissionService } from "./PermissionService";
import type { ReminderScheduler } from "./ReminderScheduler";
import type { VoiceRecorder } from "./VoiceRecorder";
import type { WidgetService } from "./WidgetService";

/** Every device capability that the app uses. The entry point chooses the implementations. */
export interface DeviceServices {
  adSlot: AdSlot;
  alarmSounds: AlarmSoundService;
  appVersion: string;
  archives: ArchiveService;
  audioPlayback: AudioPlayback;
  clock: Clock;
  /** Returns a new UUID. */
  createId: () => string;
  dateTimeDialogs: DateTimeDialogs;
  eventQueue: NativeEventQueue;
  fileDialogs: FileDialogs;
  files: FileStore;
  haptics: Haptics;
  launch: LaunchService;
  lifecycle: AppLifecycle;
  locale: LocaleService;
  missedReminderNotifier: MissedReminderNotifier;
  network: NetworkService;
  permissions: PermissionService;
  reminderScheduler: ReminderScheduler;
  voiceRecorder: VoiceRecorder;
  widgets: WidgetService;
}
