import "./homeScreen.css";

import type { PreviewServices } from "~/dev/createPreviewServices";

import { ButtonRow, PanelSection } from "./controls";
import { useFakeState } from "./useFakeState";
import { Widget } from "./Widget";

export function HomeScreen({ clock, eventQueue, launch, lifecycle, widgets }: PreviewServices) {
  useFakeState(clock);
  useFakeState(eventQueue);
  const { widgetIds } = useFakeState(widgets);

  function leaveAndReturn(): void {
    lifecycle.setActive(false);
    lifecycle.setActive(true);
  }

  return (
    <PanelSection title="Home screen" className="home-screen">
      {widgetIds.length === 0 && <p>Pin a note from the app, or add a widget here.</p>}
      {widgetIds.map((widgetId) => (
        <div key={widgetId} className="widget-frame">
          <Widget widgetId={widgetId} launch={launch} widgets={widgets} />
          <button className="widget-remove" aria-label="Remove widget" onClick={() => widgets.removeWidget(widgetId)}>
            ×
          </button>
        </div>
      ))}
      <ButtonRow
        actions={{
          "Add widget": () => launch.sendRequest({ type: "configureWidget", widgetId: widgets.addWidget() }),
          "Shortcut: note": () => launch.sendRequest({ type: "newNote" }),
          "Shortcut: voice": () => launch.sendRequest({ type: "voiceNote" }),
          "Leave the app and return": leaveAndReturn,
        }}
      />
    </PanelSection>
  );
}
