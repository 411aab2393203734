import type { DocumentData } from "@/storage/documents";
import { createBackup } from "@/store/backup/createBackup";
import { importFile } from "@/store/backup/importFile";

import { createTestServices } from "./createTestServices";
import { runPendingTasks, startProcess } from "./startProcess";

/** Exceeds the fake time that any test's task takes, so a task that is still pending afterwards hangs. */
const TASK_TIMEOUT_MS = 1_000;

/** Starts the store on a phone that holds `documentData`, with functions that run a backup or an import to its end. */
export async function startBackupProcess(documentData: Partial<DocumentData> = {}) {
  const services = await createTestServices(documentData);
  const { store } = startProcess(services);
  await runPendingTasks();

  /** `onProgress` receives each progress report and the task's `AbortController`. */
  async function runTask(createThunk, onProgress = (_progress, _controller) => {}) {
    const controller = new AbortController();
    const task = { signal: controller.signal, onProgress: (progress) => onProgress(progress, controller) };
    const result = store.dispatch(createThunk(task));
    await runPendingTasks(TASK_TIMEOUT_MS);
    return Promise.race([result, Promise.reject(new Error(`Task is pending after ${TASK_TIMEOUT_MS} ms`))]);
  }

  function runBackup(onProgress?) {
    return runTask(createBackup, onProgress);
  }

  function runImport(
    content,
    { confirmImport = async (_preview) => ({ includesArchived: false }), onProgress = undefined } = {},
  ) {
    services.fileDialogs.pickedContent = content;
    return runTask((task) => importFile(task, confirmImport), onProgress);
  }

  /** Returns the notes in Board order. */
  function getNotes() {
    const { byId, orderedIds } = store.getState().notes;
    return orderedIds.map((noteId) => byId.get(noteId));
  }

  /** Returns everything that an import can change. */
  function takeSnapshot() {
    const { notes, lines, reminders, settings } = store.getState();
    const files = [...services.files.contents].filter(([path]) => !/\.(previous|tmp)$/.test(path));
    return { notes, lines, reminders, settings, files: Object.fromEntries(files) };
  }

  return { services, store, runBackup, runImport, getNotes, takeSnapshot };
}
