import { type AlarmSound, DEFAULT_SETTINGS } from "@/domain/settings/settings";
import type { AlarmSoundService } from "@/services/AlarmSoundService";

import { ObservableState } from "./ObservableState";

interface AlarmSoundState {
  selectedSound: AlarmSound;
  previewSound: AlarmSound | null;
}

export class FakeAlarmSoundService implements AlarmSoundService {
  readonly state = new ObservableState<AlarmSoundState>({ selectedSound: DEFAULT_SETTINGS.alarmSound, previewSound: null });

  async selectSound(sound: AlarmSound): Promise<void> {
    this.state.update({ selectedSound: sound });
  }

  async startPreview(sound: AlarmSound): Promise<void> {
    this.state.update({ previewSound: sound });
  }

  async stopPreview(): Promise<void> {
    this.state.update({ previewSound: null });
  }
}
