import type { AlarmSound } from "@/domain/settings/settings";
import type { AlarmSoundService } from "@/services/AlarmSoundService";
import { createSerialRunner } from "@/store/createSerialRunner";
import type { StoreAccess } from "@/store/types";

/** Returns the function that sends a changed `alarmSound` to `alarmSounds`. It never rejects, and retries on its next call. */
export function createAlarmSoundSync({ getState }: StoreAccess, alarmSounds: AlarmSoundService) {
  let sentSound: AlarmSound | null = null;

  return createSerialRunner(async () => {
    const { alarmSound } = getState().settings;
    if (alarmSound === sentSound) return;
    try {
      await alarmSounds.selectSound(alarmSound);
      sentSound = alarmSound;
    } catch (error) {
      console.warn(`Selecting alarmSound ${alarmSound} failed`, error);
    }
  });
}
