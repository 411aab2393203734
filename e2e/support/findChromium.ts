import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable", "chrome", "chrome.exe"];

/** Returns `CHROMIUM_PATH` if it is set, or else the path of the first Chromium executable on `PATH`. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = "" } = process.env;
  if (CHROMIUM_PATH) {
    if (!existsSync(CHROMIUM_PATH)) throw new Error(`CHROMIUM_PATH is "${CHROMIUM_PATH}", which does not exist`);
    return CHROMIUM_PATH;
  }

  const directories = PATH.split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(", ")} is on PATH; install Chromium or set CHROMIUM_PATH`);
  }
  return executablePath;
}
