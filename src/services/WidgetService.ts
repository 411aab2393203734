import type { WidgetSnapshot } from "@/domain/widget/widgetSnapshot";

export interface WidgetService {
  /** Stores and draws each snapshot. Other widgets keep theirs. */
  updateWidgets(snapshots: WidgetSnapshot[]): Promise<void>;
  /** Opens the launcher's pin dialog; acceptance records `widgetBound`. Resolves to false when the launcher cannot pin. */
  requestPin(noteId: string): Promise<boolean>;
}
