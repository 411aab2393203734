import { useState } from "react";

import type { ImportOptions } from "@/domain/backup/planImport";
import { useAppDispatch } from "@/hooks/useAppStore";
import { importFile, type ImportPreview, type ImportResult } from "@/store/backup/importFile";

import { useTask } from "./useTask";

interface PendingConfirmation {
  preview: ImportPreview;
  onConfirm: (options: ImportOptions) => void;
}

/** Runs an import. It waits at `confirmation` until the user confirms or cancels. */
export function useImport() {
  const dispatch = useAppDispatch();
  const { progress, result, startTask, cancelTask } = useTask<ImportResult>();
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(null);

  function requestConfirmation(preview: ImportPreview, signal: AbortSignal): Promise<ImportOptions | null> {
    return new Promise((resolve) => {
      function resolveConfirmation(options: ImportOptions | null): void {
        setConfirmation(null);
        resolve(options);
      }
      signal.addEventListener("abort", () => resolveConfirmation(null));
      setConfirmation({ preview, onConfirm: resolveConfirmation });
    });
  }

  function startImport(): void {
    startTask((task) => dispatch(importFile(task, (preview) => requestConfirmation(preview, task.signal))));
  }

  return { confirmation, progress, result, startImport, cancelImport: cancelTask };
}
