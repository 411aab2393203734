import { configureStore } from "@reduxjs/toolkit";

import type { DeviceServices } from "@/services/DeviceServices";

import { createEffects } from "./createEffects";
import { resumeApp } from "./lifecycleThunks";
import { rootReducer } from "./rootReducer";
import type { StoreAccess, ThunkContext } from "./types";

export type AppStore = ReturnType<typeof createAppStore>;

/** Creates the store and connects it to `services`. It stays empty until `startApp` is dispatched. */
export function createAppStore(services: DeviceServices) {
  // The effects need the store and the store's thunks need the effects, so the effects reach the store lazily.
  const storeAccess: StoreAccess = { dispatch: (action) => store.dispatch(action), getState: () => store.getState() };
  const effects = createEffects(storeAccess, services);
  const extraArgument: ThunkContext = { services, effects };

  const store = configureStore({
    reducer: rootReducer,
    // Both development checks traverse every line on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
  });

  let observedState = store.getState();
  store.subscribe(() => {
    const previousState = observedState;
    observedState = store.getState();
    effects.handleStateChange(previousState, observedState);
  });
  services.lifecycle.subscribe((isActive) => {
    if (isActive) void store.dispatch(resumeApp());
  });

  return store;
}
