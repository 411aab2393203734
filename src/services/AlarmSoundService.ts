import type { AlarmSound } from "@/domain/settings/settings";

export interface AlarmSoundService {
  /** Stores the sound that alarms play, also while JavaScript is not running. */
  selectSound(sound: AlarmSound): Promise<void>;
  /** Plays `sound` once, replacing any earlier preview. */
  startPreview(sound: AlarmSound): Promise<void>;
  stopPreview(): Promise<void>;
}
