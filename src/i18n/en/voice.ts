export const voice = {
  title: "Voice note",
  noteTitle: "Voice note {{time}}",
  ready: "Ready",
  recording: "Recording",
  limit: "of {{duration}}",
  record: "Record",
  stop: "Stop",
  denied: {
    title: "The microphone is off",
    message: "Allow the microphone for Stickler to record voice notes. Recordings stay on your phone.",
  },
  failed: {
    title: "Couldn’t record",
    message: "Another app may be using the microphone, or your phone may be out of space.",
  },
  discard: { title: "Discard this recording?", message: "It won’t be saved.", confirm: "Discard", cancel: "Keep recording" },
  player: {
    play: "Play",
    pause: "Pause",
    position: "Playback position",
    missing: "This recording is no longer on your phone.",
    unplayable: "This recording can’t be played.",
  },
} as const;
