import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";

import { useAppActiveChange } from "./useAppActiveChange";

const AUTOSAVE_DELAY_MS = 500;
const MAX_AUTOSAVE_DELAY_MS = 2_000;

const mountedAutosaves = new Set<{ flush(): void }>();

/** Saves the pending text of every input. Pressing a button does not blur an input, so call this before reading the store. */
export function flushAllAutosaves(): void {
  mountedAutosaves.forEach((autosave) => autosave.flush());
}

/**
 * Holds an input's text between saves. `saveText` must be stable; it runs after a pause in typing, on `flushText`, on
 * unmount and when the app leaves the foreground. With no pending edit, `text` follows `storedText`.
 */
export function useAutosavedText(storedText: string, saveText: (text: string) => void) {
  const [pendingText, setPendingText] = useState<string | null>(null);

  const autosave = useMemo(() => {
    function savePendingText(text: string): void {
      saveText(text);
      setPendingText(null);
    }
    return debounce(savePendingText, AUTOSAVE_DELAY_MS, { maxWait: MAX_AUTOSAVE_DELAY_MS });
  }, [saveText]);

  useEffect(() => {
    mountedAutosaves.add(autosave);
    return () => {
      mountedAutosaves.delete(autosave);
      autosave.flush();
    };
  }, [autosave]);

  useAppActiveChange(autosave.flush);

  function setText(text: string): void {
    setPendingText(text);
    autosave(text);
  }

  return { text: pendingText ?? storedText, setText, flushText: autosave.flush };
}
