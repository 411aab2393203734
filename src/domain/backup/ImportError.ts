export interface ImportFailure {
  reason:
    | "unreadableFile"
    | "invalidArchive"
    | "encrypted"
    | "unsafePath"
    | "tooManyEntries"
    | "entryTooLarge"
    | "tooMuchText"
    | "unknownContent"
    | "multipleBackups"
    | "newerVersion"
    | "damagedEntry"
    | "diskFull"
    | "saveFailed";
  /** The archive entry that caused the failure. */
  entryPath?: string;
  /** The exceeded limit, as a count of entries or of megabytes. */
  limit?: number;
}

export class ImportError extends Error {
  constructor(
    readonly failure: ImportFailure,
    options?: ErrorOptions,
  ) {
    super(`Import failed: ${JSON.stringify(failure)}`, options);
  }
}
