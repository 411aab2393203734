import { Asset } from "expo-asset";

import type { AlarmSound } from "@/domain/settings/settings";
import type { FakeServices } from "~/test/fakes/createFakeServices";

const TONES = {
  chime: require("~/modules/stickler/android/src/main/res/raw/stickler_alarm_chime.wav"),
  pulse: require("~/modules/stickler/android/src/main/res/raw/stickler_alarm_pulse.wav"),
  sunrise: require("~/modules/stickler/android/src/main/res/raw/stickler_alarm_sunrise.wav"),
};

/** Plays the fake scheduler's alarm and the Settings preview through one audio element. */
export function connectAlarmSound({
  alarmSounds,
  permissions,
  reminderScheduler,
}: Pick<FakeServices, "alarmSounds" | "permissions" | "reminderScheduler">): void {
  const audio = document.body.appendChild(new Audio());
  let playingSound: AlarmSound | null = null;

  function updatePlayback(): void {
    const { selectedSound, previewSound } = alarmSounds.state.get();
    audio.loop = reminderScheduler.isSoundPlaying();
    const sound = audio.loop ? selectedSound : previewSound;
    if (sound === playingSound) return;
    playingSound = sound;
    if (sound === null) return audio.pause();
    audio.src = Asset.fromModule(TONES[sound === "system" ? "chime" : sound]).uri;
    // A browser refuses to play before the first click, which then retries.
    audio.play().catch((error: DOMException) => {
      if (error.name === "NotAllowedError") playingSound = null;
    });
  }

  audio.onended = () => alarmSounds.stopPreview();
  for (const { state } of [alarmSounds, permissions, reminderScheduler]) state.subscribe(updatePlayback);
  document.addEventListener("click", updatePlayback, { capture: true });
  updatePlayback();
}
