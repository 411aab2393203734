/**
 * Returns a function that runs `task`, one run at a time. Calls made before a queued run starts share that run, so each
 * caller's promise settles with a run that started after the call.
 */
export function createSerialRunner<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<Result> | null = null;

  function startRun(): Promise<Result> {
    queuedRun = null;
    return task();
  }

  return () => {
    queuedRun ??= lastRun.then(startRun, startRun);
    lastRun = queuedRun;
    return queuedRun;
  };
}
