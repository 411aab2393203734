import "./panel.css";

import { createRoot } from "react-dom/client";

import type { PreviewServices } from "~/dev/createPreviewServices";

import { ClockControls } from "./ClockControls";
import { HomeScreen } from "./HomeScreen";
import { NotificationShade } from "./NotificationShade";
import { ShareControls } from "./ShareControls";
import { StorageControls } from "./StorageControls";
import { SystemControls } from "./SystemControls";

/** Renders the controls that stand for the rest of the phone, outside the app's own React tree. */
export function mountDevicePanel(services: PreviewServices): void {
  const container = document.body.appendChild(document.createElement("aside"));
  container.id = "device-panel";
  container.ariaLabel = "Device panel";
  addEventListener("scroll", () => document.documentElement.classList.toggle("scrolled", scrollY > 0));
  createRoot(container).render(
    <>
      <div className="panel-column">
        <NotificationShade {...services} />
        <HomeScreen {...services} />
      </div>
      <div className="panel-column">
        <ClockControls {...services} />
        <SystemControls {...services} />
        <ShareControls {...services} />
        <StorageControls {...services} />
      </div>
    </>,
  );
}
