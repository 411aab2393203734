import { Directory, File } from "expo-file-system";
import { makeDirectoryAsync } from "expo-file-system/legacy";

import { androidFileDialogs } from "./androidFileDialogs";

jest.mock("expo-file-system", () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: Object.assign(jest.fn(), { pickFileAsync: jest.fn() }),
  FileMode: { ReadOnly: "r", WriteOnly: "w" },
}));
jest.mock("expo-file-system/legacy", () => ({ documentDirectory: "file:///files/", makeDirectoryAsync: jest.fn() }));

/** Mocks a picked directory and a source file of two chunks. */
async function pickMockDirectory() {
  const chunks = [[1, 2], [3], []];
  const sourceHandle = { readBytes: async () => chunks.shift(), close: jest.fn() };
  const targetHandle = { writeBytes: jest.fn(), close: jest.fn() };
  const targetFile = { open: () => targetHandle, delete: jest.fn() };
  const createFile = jest.fn(() => targetFile);
  File.mockImplementation(() => ({ open: () => sourceHandle }));
  Directory.pickDirectoryAsync.mockResolvedValue({ createFile });
  const controller = new AbortController();
  const directory = await androidFileDialogs.pickDirectory();
  const saveArchive = () => directory.saveArchive("staging/a.zip", "backup.zip", controller.signal);
  return { saveArchive, controller, createFile, sourceHandle, targetHandle, targetFile };
}

beforeEach(() => jest.resetAllMocks());

it("offers files of every MIME type, and resolves to null on cancellation", async () => {
  File.pickFileAsync.mockResolvedValue({ result: null, canceled: true });

  expect(await androidFileDialogs.pickFile()).toBeNull();
  expect(File.pickFileAsync).toHaveBeenCalledWith({ mimeTypes: ["*/*"] });
});

it("copies the picked file into the documents directory", async () => {
  const copy = jest.fn();
  File.pickFileAsync.mockResolvedValue({ result: { copy }, canceled: false });
  File.mockImplementation((uri) => ({ uri }));

  await (await androidFileDialogs.pickFile()).copyTo("staging/import.zip");

  expect(makeDirectoryAsync).toHaveBeenCalledWith("file:///files/staging", { intermediates: true });
  expect(copy).toHaveBeenCalledWith({ uri: "file:///files/staging/import.zip" });
});

it("resolves to null when the directory picker is cancelled", async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(), { code: "ERR_PICKER_CANCELLED" }));

  expect(await androidFileDialogs.pickDirectory()).toBeNull();
});

it("rejects when the directory picker fails", async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(new Error("ActivityNotFoundException"));

  await expect(androidFileDialogs.pickDirectory()).rejects.toThrow("ActivityNotFoundException");
});

it("writes every chunk to a new file and closes both handles", async () => {
  const { saveArchive, createFile, sourceHandle, targetHandle, targetFile } = await pickMockDirectory();

  await saveArchive();

  expect(createFile).toHaveBeenCalledWith("backup.zip", "application/zip");
  expect(targetHandle.writeBytes.mock.calls).toEqual([[[1, 2]], [[3]]]);
  expect(sourceHandle.close).toHaveBeenCalled();
  expect(targetHandle.close).toHaveBeenCalled();
  expect(targetFile.delete).not.toHaveBeenCalled();
});

it("deletes the partial file when a write fails", async () => {
  const { saveArchive, targetHandle, targetFile } = await pickMockDirectory();
  targetHandle.writeBytes.mockRejectedValue(new Error("ENOSPC"));

  await expect(saveArchive()).rejects.toThrow("ENOSPC");

  expect(targetFile.delete).toHaveBeenCalled();
});

it("stops writing and deletes the partial file on abort", async () => {
  const { saveArchive, controller, targetHandle, targetFile } = await pickMockDirectory();
  targetHandle.writeBytes.mockImplementation(() => controller.abort());

  await expect(saveArchive()).rejects.toMatchObject({ name: "AbortError" });

  expect(targetHandle.writeBytes).toHaveBeenCalledTimes(1);
  expect(targetFile.delete).toHaveBeenCalled();
});
