import { useState } from "react";

import { flushAllAutosaves } from "@/hooks/useAutosavedText";
import { useServices } from "@/hooks/useServices";

import { ManualPinSheet } from "./ManualPinSheet";

/** Returns `pinNote`, and the element to render for the sheet that appears when the launcher cannot pin. */
export function useWidgetPinning() {
  const { widgets } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function pinNote(noteId: string): Promise<void> {
    flushAllAutosaves();
    if (!(await widgets.requestPin(noteId))) setIsSheetOpen(true);
  }

  return { pinNote, manualPinSheet: isSheetOpen && <ManualPinSheet onClosed={() => setIsSheetOpen(false)} /> };
}
