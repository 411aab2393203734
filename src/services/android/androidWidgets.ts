import type { WidgetService } from "@/services/WidgetService";
import { widgetsModule } from "~/modules/stickler/src/WidgetsModule";

export const androidWidgets: WidgetService = {
  updateWidgets: (snapshots) => widgetsModule.updateWidgets(JSON.stringify(snapshots)),
  requestPin: (noteId) => widgetsModule.requestPin(noteId),
};
