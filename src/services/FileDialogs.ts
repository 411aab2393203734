/** A file outside the app that the user selected. */
export interface PickedFile {
  /** `targetPath` is relative to the documents directory. */
  copyTo(targetPath: string): Promise<void>;
}

/** A directory outside the app that the user selected. */
export interface PickedDirectory {
  /**
   * Copies the ZIP archive `sourcePath`, relative to the documents directory, to a new file.
   * It replaces no existing file, and leaves no file when it fails or `signal` aborts.
   */
  saveArchive(sourcePath: string, fileName: string, signal: AbortSignal): Promise<void>;
}

/** The system's pickers. Each resolves to null when the user cancels it. */
export interface FileDialogs {
  pickFile(): Promise<PickedFile | null>;
  pickDirectory(): Promise<PickedDirectory | null>;
}
