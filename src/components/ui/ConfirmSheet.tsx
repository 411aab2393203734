import { colours } from "@/theme";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onClosed: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({ title, message, confirmLabel, cancelLabel, onConfirm, onClosed }: ConfirmSheetProps) {
  return (
    <Sheet title={title} onClosed={onClosed}>
      {(closeSheet) => (
        <>
          <AppText variant="body" colour={colours.textSecondary}>
            {message}
          </AppText>
          <Button
            variant="destructive"
            label={confirmLabel}
            onPress={() => {
              onConfirm();
              closeSheet();
            }}
          />
          <Button label={cancelLabel} onPress={closeSheet} />
        </>
      )}
    </Sheet>
  );
}
