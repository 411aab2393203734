import { FakeFileStore } from "~/test/fakes/FakeFileStore";

/** A file store with a crash point after every operation that changes a file, and one in the middle of every write. */
export class CrashingFileStore extends FakeFileStore {
  private remainingPointCount = Infinity;
  private killProcess = () => {};

  /** Calls `killProcess` at the crash point with `pointIndex`, counted from now. That operation never completes. */
  scheduleCrash(pointIndex: number, killProcess: () => void): void {
    this.remainingPointCount = pointIndex + 1;
    this.killProcess = killProcess;
  }

  cancelCrash(): void {
    this.remainingPointCount = Infinity;
  }

  override async writeText(path: string, text: string): Promise<void> {
    await this.passCrashPoint(super.writeText(path, text.slice(0, text.length / 2)));
    await this.passCrashPoint(super.writeText(path, text));
  }

  override moveFile(sourcePath: string, targetPath: string): Promise<void> {
    return this.passCrashPoint(super.moveFile(sourcePath, targetPath));
  }

  override deletePath(path: string): Promise<void> {
    return this.passCrashPoint(super.deletePath(path));
  }

  private async passCrashPoint(operation: Promise<void>): Promise<void> {
    await operation;
    this.remainingPointCount -= 1;
    if (this.remainingPointCount !== 0) return;
    this.killProcess();
    await new Promise(() => {});
  }
}
