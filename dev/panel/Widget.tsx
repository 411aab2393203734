import DocumentPlusIcon from "react-native-heroicons/outline/DocumentPlusIcon";

import { CheckboxMark } from "@/components/notes/CheckboxMark";
import type { ChecklistSnapshot } from "@/domain/widget/widgetSnapshot";
import { notePalettes } from "@/theme";
import type { PreviewServices } from "~/dev/createPreviewServices";

// Mirrors the layouts and wording of the Android widget in modules/stickler.

interface WidgetProps extends Pick<PreviewServices, "launch" | "widgets"> {
  widgetId: number;
}

function formatCount({ openCount, doneCount }: ChecklistSnapshot): string {
  if (openCount > 0) return `${openCount} left · ${doneCount} done`;
  return doneCount > 0 ? `All done · ${doneCount} ticked` : "No lines yet";
}

function ChecklistRows({ view, widgets }: { view: ChecklistSnapshot; widgets: WidgetProps["widgets"] }) {
  const { accent, background } = notePalettes[view.colour];
  const hiddenCount = view.openCount + view.doneCount - view.rows.length;
  return (
    <>
      <div className="widget-content">
        {view.rows.map(({ lineId, text, done }, rowIndex) => (
          <button key={lineId} role="checkbox" aria-checked={done} onClick={() => widgets.tapRow(view.widgetId, rowIndex)}>
            <CheckboxMark isChecked={done} colour={accent} />
            {text}
          </button>
        ))}
        {view.rows.length === 0 && <p>Tap + to add a line</p>}
        {hiddenCount > 0 && <p>{hiddenCount} more — tap the title to see them</p>}
      </div>
      {view.pendingUndo && (
        <div className="widget-undo">
          <span>Ticked “{view.pendingUndo.row.text}”</span>
          <button style={{ color: background }} onClick={() => widgets.tapUndo(view.widgetId)}>
            Undo
          </button>
        </div>
      )}
    </>
  );
}

export function Widget({ widgetId, launch, widgets }: WidgetProps) {
  const view = widgets.getView(widgetId);
  if (view === null || view.kind === "removed") {
    return (
      <article aria-label="Widget" className="widget widget-message">
        <button onClick={() => launch.sendRequest({ type: "configureWidget", widgetId })}>
          <DocumentPlusIcon size={28} color="currentColor" />
          {view ? "Note removed — tap to choose another" : "Tap to choose a note"}
        </button>
      </article>
    );
  }

  const { noteId, title } = view;
  const { accent, background } = notePalettes[view.colour];
  const openNote = () => launch.sendRequest({ type: "openNote", noteId });
  return (
    <article aria-label="Widget" className="widget" style={{ background }}>
      {view.kind === "text" ? (
        <button className="widget-content widget-text" onClick={openNote}>
          {title && <strong>{title}</strong>}
          {view.body || (!title && "Empty note — tap to write")}
        </button>
      ) : (
        <>
          <header>
            <button onClick={openNote}>
              <strong>{title || "Checklist"}</strong>
              <small style={{ color: accent }}>{formatCount(view)}</small>
            </button>
            <button
              aria-label="New line"
              className="widget-add"
              style={{ color: accent }}
              onClick={() => launch.sendRequest({ type: "addLine", noteId })}
            >
              +
            </button>
          </header>
          <ChecklistRows view={view} widgets={widgets} />
        </>
      )}
    </article>
  );
}
