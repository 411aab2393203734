import { setImmediate as drainMicrotasks } from "node:timers/promises";

import { createSerialRunner } from "./createSerialRunner";

it("gives the calls made during a run one later run", async () => {
  let finishFirstRun;
  const firstRun = new Promise((resolve) => (finishFirstRun = resolve));
  const task = jest.fn().mockReturnValueOnce(firstRun).mockResolvedValueOnce("second");
  const runTask = createSerialRunner(task);

  const results = [runTask()];
  await drainMicrotasks();
  results.push(runTask(), runTask());
  await drainMicrotasks();
  expect(task).toHaveBeenCalledTimes(1);

  finishFirstRun("first");
  expect(await Promise.all(results)).toEqual(["first", "second", "second"]);
});

it("runs again after a rejection", async () => {
  const runTask = createSerialRunner(jest.fn().mockRejectedValueOnce(new Error("first")).mockResolvedValueOnce("second"));

  await expect(runTask()).rejects.toThrow("first");

  expect(await runTask()).toBe("second");
});
