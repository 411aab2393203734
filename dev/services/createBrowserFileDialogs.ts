import type { FileDialogs } from "@/services/FileDialogs";
import type { FakeFileStore } from "~/test/fakes/FakeFileStore";

function chooseFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file" });
    input.addEventListener("change", () => resolve(input.files?.[0] ?? null));
    input.addEventListener("cancel", () => resolve(null));
    input.click();
  });
}

function downloadFile(content: Uint8Array, fileName: string): void {
  const href = URL.createObjectURL(new Blob([new Uint8Array(content)], { type: "application/zip" }));
  Object.assign(document.createElement("a"), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/** The browser's file chooser stands for the file picker, and its downloads for the picked directory. */
export function createBrowserFileDialogs(files: FakeFileStore): FileDialogs {
  return {
    async pickFile() {
      const file = await chooseFile();
      return file && { copyTo: async (targetPath) => files.writeContent(targetPath, new Uint8Array(await file.arrayBuffer())) };
    },

    async pickDirectory() {
      return { saveArchive: async (sourcePath, fileName) => downloadFile(files.readBytes(sourcePath), fileName) };
    },
  };
}
