import "@expo/metro-runtime";
import "./preview.css";

import { registerApp } from "@/registerApp";

import { createPreviewServices } from "./createPreviewServices";
import { applyFixtureFromUrl } from "./fixtures/applyFixtureFromUrl";
import { loadFonts } from "./loadFonts";
import { mountDevicePanel } from "./panel/mountDevicePanel";
import { BrowserFileStore } from "./services/BrowserFileStore";

async function startPreview(): Promise<void> {
  void loadFonts();
  const files = await BrowserFileStore.open();
  await applyFixtureFromUrl(files);
  const services = createPreviewServices(files);
  registerApp(services);
  requestIdleCallback(() => mountDevicePanel(services), { timeout: 1_000 });
}

void startPreview();
