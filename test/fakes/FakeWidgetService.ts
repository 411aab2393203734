import type { WidgetSnapshot } from "@/domain/widget/widgetSnapshot";
import type { WidgetService } from "@/services/WidgetService";

import { applyWidgetEvent } from "./applyWidgetEvent";
import type { FakeClock } from "./FakeClock";
import type { FakeEventQueue } from "./FakeEventQueue";
import { ObservableState } from "./ObservableState";

const DOUBLE_TAP_TIMEOUT_MS = 300;

interface RowTap {
  widgetId: number;
  rowIndex: number;
  timestampMs: number;
}

interface WidgetState {
  widgetIds: number[];
  canPin: boolean;
  nextWidgetId: number;
  snapshots: WidgetSnapshot[];
  lastAcceptedTap: RowTap | null;
}

export class FakeWidgetService implements WidgetService {
  readonly state = new ObservableState<WidgetState>({
    widgetIds: [],
    canPin: true,
    nextWidgetId: 1,
    snapshots: [],
    lastAcceptedTap: null,
  });

  constructor(
    private readonly clock: FakeClock,
    private readonly eventQueue: FakeEventQueue,
  ) {}

  async updateWidgets(snapshots: WidgetSnapshot[]): Promise<void> {
    const updatedIds = snapshots.map((snapshot) => snapshot.widgetId);
    const unchangedSnapshots = this.state.get().snapshots.filter((snapshot) => !updatedIds.includes(snapshot.widgetId));
    this.state.update({ snapshots: [...unchangedSnapshots, ...snapshots] });
  }

  /** Accepts the launcher's pin dialog immediately. */
  async requestPin(noteId: string): Promise<boolean> {
    if (!this.state.get().canPin) return false;
    this.eventQueue.appendEvent({ type: "widgetBound", widgetId: this.addWidget(), noteId });
    return true;
  }

  /** Adds an unbound widget, as the launcher's widget picker does, and returns its id. */
  addWidget(): number {
    const { widgetIds, nextWidgetId } = this.state.get();
    this.state.update({ widgetIds: [...widgetIds, nextWidgetId], nextWidgetId: nextWidgetId + 1 });
    return nextWidgetId;
  }

  removeWidget(widgetId: number): void {
    const { widgetIds, snapshots } = this.state.get();
    this.state.update({
      widgetIds: widgetIds.filter((id) => id !== widgetId),
      snapshots: snapshots.filter((snapshot) => snapshot.widgetId !== widgetId),
    });
    this.eventQueue.appendEvent({ type: "widgetRemoved", widgetId });
  }

  /** Returns the snapshot with unacknowledged events applied and an expired `pendingUndo` cleared, or null when unbound. */
  getView(widgetId: number): WidgetSnapshot | null {
    const snapshot = this.state.get().snapshots.find((candidate) => candidate.widgetId === widgetId) ?? null;
    if (snapshot?.kind !== "checklist") return snapshot;
    const view = this.eventQueue.state.get().events.reduce(applyWidgetEvent, snapshot);
    const isUndoActive = view.pendingUndo !== null && this.clock.getNow().getTime() < view.pendingUndo.expiresAtMs;
    return isUndoActive ? view : { ...view, pendingUndo: null };
  }

  tapRow(widgetId: number, rowIndex: number): void {
    const view = this.getView(widgetId);
    if (view?.kind !== "checklist") throw new Error(`Widget ${widgetId} has no checklist snapshot`);
    const row = view.rows[rowIndex];
    if (!row) throw new Error(`Widget ${widgetId} has no row at rowIndex ${rowIndex}`);

    const tap = { widgetId, rowIndex, timestampMs: this.clock.getNow().getTime() };
    if (isDoubleTap(this.state.get().lastAcceptedTap, tap)) return;
    this.state.update({ lastAcceptedTap: tap });
    this.eventQueue.appendEvent({
      type: "widgetLineChanged",
      widgetId,
      noteId: view.noteId,
      lineId: row.lineId,
      done: !row.done,
    });
  }

  /** Records nothing after the undo timeout. */
  tapUndo(widgetId: number): void {
    const view = this.getView(widgetId);
    if (view?.kind !== "checklist" || !view.pendingUndo) return;
    this.eventQueue.appendEvent({
      type: "widgetUndoRequested",
      widgetId,
      noteId: view.noteId,
      lineId: view.pendingUndo.row.lineId,
    });
  }
}

function isDoubleTap(previousTap: RowTap | null, tap: RowTap): boolean {
  if (previousTap?.widgetId !== tap.widgetId || previousTap.rowIndex !== tap.rowIndex) return false;
  return Math.abs(tap.timestampMs - previousTap.timestampMs) < DOUBLE_TAP_TIMEOUT_MS;
}
