import { FakeFileStore, type FileContent } from "~/test/fakes/FakeFileStore";

const OBJECT_STORE_NAME = "files";

interface FileRecord {
  path: string;
  content: FileContent;
}

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** The in-memory file store, mirrored to IndexedDB. */
export class BrowserFileStore extends FakeFileStore {
  private constructor(
    private readonly database: IDBDatabase,
    records: FileRecord[],
  ) {
    super(new Map(records.map(({ path, content }) => [path, content])));
  }

  static async open(): Promise<BrowserFileStore> {
    const openRequest = indexedDB.open("stickler");
    openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(OBJECT_STORE_NAME, { keyPath: "path" });
    const database = await waitForRequest(openRequest);
    const records = await waitForRequest(database.transaction(OBJECT_STORE_NAME).objectStore(OBJECT_STORE_NAME).getAll());
    return new BrowserFileStore(database, records);
  }

  protected override setContent(path: string, content: FileContent): void {
    super.setContent(path, content);
    this.commitChange((objectStore) => objectStore.put({ path, content }));
  }

  protected override removeContent(path: string): void {
    super.removeContent(path);
    this.commitChange((objectStore) => objectStore.delete(path));
  }

  /** The explicit `commit` lets a change made while the page unloads complete. */
  private commitChange(applyChange: (objectStore: IDBObjectStore) => void): void {
    const transaction = this.database.transaction(OBJECT_STORE_NAME, "readwrite");
    applyChange(transaction.objectStore(OBJECT_STORE_NAME));
    transaction.commit();
  }
}
