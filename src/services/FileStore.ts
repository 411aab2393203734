/** The app's private documents directory. Paths are relative to it, and missing parent directories are created. */
export interface FileStore {
  hasFile(path: string): Promise<boolean>;
  /** Resolves to null when `path` does not exist, and rejects on any other failure. Invalid UTF-8 is not a failure. */
  readText(path: string): Promise<string | null>;
  /** Resolves after fsync. Not atomic. */
  writeText(path: string, text: string): Promise<void>;
  /** One atomic rename that replaces `targetPath`. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or a directory tree. Succeeds when `path` does not exist. */
  deletePath(path: string): Promise<void>;
}

/** Directory for the intermediate files of a backup or an import. It is deleted at every start. */
export const STAGING_DIRECTORY = "staging";
