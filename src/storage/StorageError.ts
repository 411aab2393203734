import { DOCUMENT_DEFINITIONS, type DocumentName } from "./documents";

export interface StorageFailure {
  reason: "unreadable" | "damaged" | "newerVersion";
  documentName: DocumentName;
}

export class StorageError extends Error {
  constructor(
    readonly failure: StorageFailure,
    options?: ErrorOptions,
  ) {
    super(`Cannot load ${DOCUMENT_DEFINITIONS[failure.documentName].fileName}: reason is ${failure.reason}`, options);
  }
}
