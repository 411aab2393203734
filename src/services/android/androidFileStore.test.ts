import * as FileSystem from "expo-file-system/legacy";

import { filesModule } from "~/modules/stickler/src/FilesModule";

import { androidFileStore } from "./androidFileStore";

jest.mock("expo-file-system/legacy", () => ({
  documentDirectory: "file:///files/",
  copyAsync: jest.fn(),
  deleteAsync: jest.fn(),
  getInfoAsync: jest.fn(),
  makeDirectoryAsync: jest.fn(),
  moveAsync: jest.fn(),
  readAsStringAsync: jest.fn(),
  writeAsStringAsync: jest.fn(),
}));
jest.mock("~/modules/stickler/src/FilesModule", () => ({ filesModule: { syncFile: jest.fn() } }));

beforeEach(() => jest.resetAllMocks());

it.each([
  [{ exists: true, isDirectory: false }, true],
  [{ exists: true, isDirectory: true }, false],
  [{ exists: false, isDirectory: false }, false],
])("maps the file info %j to hasFile=%s", async (fileInfo, expectedResult) => {
  FileSystem.getInfoAsync.mockResolvedValue(fileInfo);

  await expect(androidFileStore.hasFile("audio")).resolves.toBe(expectedResult);
});

it("reads a missing file as null", async () => {
  FileSystem.getInfoAsync.mockResolvedValue({ exists: false });

  await expect(androidFileStore.readText("notes.json")).resolves.toBeNull();
});

it("rejects when an existing file cannot be read", async () => {
  FileSystem.getInfoAsync.mockResolvedValue({ exists: true });
  FileSystem.readAsStringAsync.mockRejectedValue(new Error("EIO"));

  await expect(androidFileStore.readText("notes.json")).rejects.toThrow("EIO");
});

it("creates the parent directory, writes, then calls fsync", async () => {
  const operations = [];
  FileSystem.makeDirectoryAsync.mockImplementation(async (uri) => operations.push(`mkdir ${uri}`));
  FileSystem.writeAsStringAsync.mockImplementation(async (uri, text) => operations.push(`write ${uri} ${text}`));
  filesModule.syncFile.mockImplementation(async (uri) => operations.push(`fsync ${uri}`));

  await androidFileStore.writeText("staging/a.json", "{}");

  expect(operations).toEqual([
    "mkdir file:///files/staging",
    "write file:///files/staging/a.json {}",
    "fsync file:///files/staging/a.json",
  ]);
});

it("rejects a write when fsync fails", async () => {
  filesModule.syncFile.mockRejectedValue(new Error("ENOSPC"));

  await expect(androidFileStore.writeText("notes.json.tmp", "{}")).rejects.toThrow("ENOSPC");
});

it("replaces a top-level file with a rename and no other operation", async () => {
  await androidFileStore.moveFile("notes.json.tmp", "notes.json");

  expect(FileSystem.moveAsync).toHaveBeenCalledWith({ from: "file:///files/notes.json.tmp", to: "file:///files/notes.json" });
  expect(FileSystem.deleteAsync).not.toHaveBeenCalled();
  expect(FileSystem.makeDirectoryAsync).not.toHaveBeenCalled();
});

it.each(["moveFile", "copyFile"])("creates the target's parent directories in %s", async (methodName) => {
  await androidFileStore[methodName]("audio/a.m4a", "staging/audio/a.m4a");

  expect(FileSystem.makeDirectoryAsync).toHaveBeenCalledWith("file:///files/staging/audio", { intermediates: true });
});

it("percent-encodes the characters of a path that delimit a URI", async () => {
  await androidFileStore.deletePath("staging/50% #1?.json");

  expect(FileSystem.deleteAsync).toHaveBeenCalledWith("file:///files/staging/50%25%20%231%3F.json", { idempotent: true });
});
