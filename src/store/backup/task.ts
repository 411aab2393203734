export interface TaskProgress {
  stage: "collecting" | "compressing" | "exporting" | "opening" | "reading" | "extractingAudio" | "committing";
  /** The completed share of the stage, from 0 to 1. Absent when it cannot be measured. */
  fraction?: number;
}

/** Connects a backup or an import to its caller. `signal` has no effect from the "committing" stage on. */
export interface Task {
  signal: AbortSignal;
  onProgress: (progress: TaskProgress) => void;
}

/** Reports `progress` and yields to the event loop, so that the screen renders and handles input. Rejects after an abort. */
export async function reportProgress({ signal, onProgress }: Task, progress: TaskProgress): Promise<void> {
  signal.throwIfAborted();
  onProgress(progress);
  await new Promise((resolve) => setTimeout(resolve));
  signal.throwIfAborted();
}
