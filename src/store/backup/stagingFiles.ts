import type { DeviceServices } from "@/services/DeviceServices";
import { type FileStore, STAGING_DIRECTORY } from "@/services/FileStore";

/** The native libraries report `errno` only in the message. */
export function isDiskFullError(error: unknown): boolean {
  return /ENOSPC|No space left/i.test(String(error));
}

/** Never rejects: a file that remains does not change the outcome of a task. */
export async function deleteUnusedPaths(files: FileStore, paths: Iterable<string>): Promise<void> {
  for (const path of paths) {
    await files.deletePath(path).catch((error: unknown) => console.warn(`Deleting path ${path} failed`, error));
  }
}

/** Calls `run` with a directory of its own, so that a cancelled task that is still ending cannot disturb the next one. */
export async function runInStagingDirectory<Result>(
  { files, createId }: DeviceServices,
  run: (stagingDirectory: string) => Promise<Result>,
): Promise<Result> {
  const stagingDirectory = `${STAGING_DIRECTORY}/${createId()}`;
  try {
    return await run(stagingDirectory);
  } finally {
    await deleteUnusedPaths(files, [stagingDirectory]);
  }
}
