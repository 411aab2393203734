import type { FileStore } from "@/services/FileStore";

import { ObservableState } from "./ObservableState";

export type FileContent = string | Uint8Array;

/** An in-memory directory. Every change passes through `setContent` and `removeContent`, which a subclass can persist. */
export class FakeFileStore implements FileStore {
  readonly state = new ObservableState({ isDiskFull: false });

  constructor(readonly contents = new Map<string, FileContent>()) {}

  async hasFile(path: string): Promise<boolean> {
    return this.contents.has(path);
  }

  async readText(path: string): Promise<string | null> {
    const content = this.contents.get(path);
    if (content === undefined) return null;
    return typeof content === "string" ? content : new TextDecoder().decode(content);
  }

  async writeText(path: string, text: string): Promise<void> {
    this.writeContent(path, text);
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    this.setContent(targetPath, this.getContent(sourcePath));
    this.removeContent(sourcePath);
  }

  async copyFile(sourcePath: string, targetPath: string): Promise<void> {
    this.writeContent(targetPath, this.getContent(sourcePath));
  }

  async deletePath(path: string): Promise<void> {
    [path, ...this.listFiles(path)].forEach((filePath) => this.removeContent(filePath));
  }

  /** Returns the paths of all files below `directory`. */
  listFiles(directory: string): string[] {
    return [...this.contents.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  readBytes(path: string): Uint8Array {
    const content = this.getContent(path);
    return typeof content === "string" ? new TextEncoder().encode(content) : content;
  }

  /** On a full disk, leaves half of `content` at `path` and throws. */
  writeContent(path: string, content: FileContent): void {
    const { isDiskFull } = this.state.get();
    this.setContent(path, isDiskFull ? content.slice(0, content.length / 2) : content);
    if (isDiskFull) throw new Error(`ENOSPC: no space left on device, write ${path}`);
  }

  protected setContent(path: string, content: FileContent): void {
    this.contents.set(path, content);
  }

  protected removeContent(path: string): void {
    this.contents.delete(path);
  }

  private getContent(path: string): FileContent {
    const content = this.contents.get(path);
    if (content === undefined) throw new Error(`ENOENT: no such file, ${path}`);
    return content;
  }
}
