import { usePreventRemove } from "expo-router";
import { useEffect, useRef, useState } from "react";

import type { Task, TaskProgress } from "@/store/backup/task";

/** Runs one backup or import at a time. Back cancels it and stays on the screen; unmounting cancels it too. */
export function useTask<Result>() {
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const [result, setResult] = useState<Result | null>(null);
  const runningTask = useRef<{ controller: AbortController; isCancellable: boolean } | null>(null);

  function endTask(taskResult: Result | null): void {
    runningTask.current = null;
    setProgress(null);
    setResult(taskResult);
  }

  /** `runTask` must not reject. */
  function startTask(runTask: (task: Task) => Promise<Result>): void {
    if (runningTask.current) return;
    const controller = new AbortController();
    runningTask.current = { controller, isCancellable: true };

    function onProgress(nextProgress: TaskProgress): void {
      runningTask.current = { controller, isCancellable: nextProgress.stage !== "committing" };
      setProgress(nextProgress);
    }

    void runTask({ signal: controller.signal, onProgress }).then((taskResult) => {
      if (!controller.signal.aborted) endTask(taskResult);
    });
  }

  /** Returns at once; the task deletes its files when its current native call ends. */
  function cancelTask(): void {
    if (!runningTask.current?.isCancellable) return;
    runningTask.current.controller.abort();
    endTask(null);
  }

  usePreventRemove(progress !== null, cancelTask);
  useEffect(() => () => runningTask.current?.controller.abort(), []);

  return { progress, result, startTask, cancelTask };
}
