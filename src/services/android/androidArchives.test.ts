import { File } from "expo-file-system";
import { cancel, listContents, unzip, zip } from "react-native-zip-archive";

import { androidArchives } from "./androidArchives";

jest.mock("expo-file-system", () => ({ File: jest.fn() }));
jest.mock("expo-file-system/legacy", () => ({ documentDirectory: "file:///files/" }));
jest.mock("react-native-zip-archive", () => ({ cancel: jest.fn(), listContents: jest.fn(), unzip: jest.fn(), zip: jest.fn() }));

const ENTRY = { path: "Keep/50% #1.json", byteCount: 5, isEncrypted: false };

function extractEntry(signal = new AbortController().signal) {
  return androidArchives.extractEntries("my notes.zip", [ENTRY], "output", signal);
}

beforeEach(() => {
  jest.resetAllMocks();
  File.mockImplementation(() => ({ size: 5 }));
});

it("lists the files with slashes and without the directories", async () => {
  listContents.mockResolvedValue([
    { path: "Keep/", size: 0, isDirectory: true, isEncrypted: false },
    { path: "Keep\\a.json", size: 5, isDirectory: false, isEncrypted: true },
  ]);

  expect(await androidArchives.listEntries("a.zip")).toEqual([{ path: "Keep/a.json", byteCount: 5, isEncrypted: true }]);
});

it("extracts only the given entries, with paths that are not percent-encoded", async () => {
  await extractEntry();

  expect(unzip).toHaveBeenCalledWith("file:///files/my notes.zip", "file:///files/output", { entries: ["Keep/50% #1.json"] });
});

it("rejects an entry that is larger than the archive declares", async () => {
  File.mockImplementation(() => ({ size: 6 }));

  await expect(extractEntry()).rejects.toThrow("has 6 bytes; expected byteCount 5");
});

it("cancels the native operation on abort, and settles with its outcome", async () => {
  const controller = new AbortController();
  unzip.mockReturnValue(new Promise((_resolve, reject) => cancel.mockImplementation(() => reject(new Error("ERR_CANCELLED")))));
  const extraction = extractEntry(controller.signal);

  controller.abort();

  await expect(extraction).rejects.toThrow("ERR_CANCELLED");
});

it("does not cancel a later operation when the signal of a finished one aborts", async () => {
  const controller = new AbortController();
  await extractEntry(controller.signal);

  controller.abort();

  expect(cancel).not.toHaveBeenCalled();
});

it("archives a directory", async () => {
  await androidArchives.createArchive("staging/entries", "staging/a.zip", new AbortController().signal);

  expect(zip).toHaveBeenCalledWith("file:///files/staging/entries", "file:///files/staging/a.zip");
});
