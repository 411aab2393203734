import type { AlarmSoundService } from "@/services/AlarmSoundService";
import { remindersModule } from "~/modules/stickler/src/RemindersModule";

export const androidAlarmSounds: AlarmSoundService = {
  selectSound: (sound) => remindersModule.selectSound(sound),
  startPreview: (sound) => remindersModule.startPreview(sound),
  stopPreview: () => remindersModule.stopPreview(),
};
