import { buildWidgetSnapshot } from "@/domain/widget/buildWidgetSnapshot";
import type { WidgetService } from "@/services/WidgetService";
import { createSerialRunner } from "@/store/createSerialRunner";
import { selectLines, selectNote } from "@/store/notes/noteSelectors";
import type { StoreAccess } from "@/store/types";

/** Returns the function that sends each changed snapshot to `widgets`. It never rejects, and retries on its next call. */
export function createWidgetSync({ getState }: StoreAccess, widgets: WidgetService) {
  let sentJsonByWidgetId = new Map<number, string>();

  return createSerialRunner(async () => {
    const state = getState();
    const snapshots = state.widgetBindings.map((binding) =>
      buildWidgetSnapshot(binding, selectNote(state, binding.noteId), selectLines(state, binding.noteId)),
    );
    const jsonByWidgetId = new Map(snapshots.map((snapshot) => [snapshot.widgetId, JSON.stringify(snapshot)]));
    const changedSnapshots = snapshots.filter(
      ({ widgetId }) => jsonByWidgetId.get(widgetId) !== sentJsonByWidgetId.get(widgetId),
    );
    try {
      if (changedSnapshots.length > 0) await widgets.updateWidgets(changedSnapshots);
      sentJsonByWidgetId = jsonByWidgetId;
    } catch (error) {
      console.warn(`Updating ${changedSnapshots.length} widgets failed`, error);
    }
  });
}
