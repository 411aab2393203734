import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";

import { AppProviders } from "@/AppProviders";
import type { DeviceServices } from "@/services/DeviceServices";
import { createAppStore } from "@/store/createAppStore";
import { startApp } from "@/store/lifecycleThunks";

const routes = require.context("../app", true, /\.tsx?$/);

/** The store starts outside React, because Android also starts JavaScript with no activity to process native events. */
export function registerApp(services: DeviceServices): void {
  const store = createAppStore(services);
  void store.dispatch(startApp());

  registerRootComponent(function App() {
    return (
      <AppProviders store={store} services={services}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  });
}
