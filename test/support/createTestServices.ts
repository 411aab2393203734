import type { DocumentData } from "@/storage/documents";
import { createFakeServices } from "~/test/fakes/createFakeServices";
import type { FakeFileStore } from "~/test/fakes/FakeFileStore";
import { TEST_START_TIME } from "~/test/fixtures/records";
import { storeDocuments } from "~/test/fixtures/storeDocuments";

/** Installs fake timers at `TEST_START_TIME`, and returns a phone that holds `documentData` and allows notifications. */
export async function createTestServices(documentData: Partial<DocumentData> = {}, files?: FakeFileStore) {
  jest.useFakeTimers({ now: new Date(TEST_START_TIME) });
  const services = createFakeServices(files);
  services.permissions.state.update({ notifications: "granted" });
  await storeDocuments(services.files, documentData);
  return services;
}
