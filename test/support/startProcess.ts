import type { DeviceServices } from "@/services/DeviceServices";
import { createAppStore } from "@/store/createAppStore";
import { startApp } from "@/store/lifecycleThunks";

/** Runs every pending promise callback, and every timer that is due within `durationMs`. Needs fake timers. */
export function runPendingTasks(durationMs = 100) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Wraps `service` so that, once `isAlive` returns false, its calls never complete and its listeners are not called. */
function bindToProcess(service, isAlive) {
  if (typeof service !== "object") return service;
  return new Proxy(service, {
    get(target, propertyName) {
      if (typeof target[propertyName] !== "function" || propertyName === "Banner") return target[propertyName];
      if (propertyName === "subscribe") return (listener) => target.subscribe((value) => isAlive() && listener(value));
      return (...parameters) => (isAlive() ? target[propertyName](...parameters) : new Promise(() => {}));
    },
  });
}

/** Starts the app's store on `services`, as the entry point does. After `kill`, it has no further effect on them. */
export function startProcess(services: DeviceServices) {
  let isAlive = true;
  const { clock, locale, ...statefulServices } = services;
  const boundEntries = Object.entries(statefulServices).map(([name, service]) => [name, bindToProcess(service, () => isAlive)]);
  const processServices: DeviceServices = { clock, locale, ...Object.fromEntries(boundEntries) };
  const store = createAppStore(processServices);
  void store.dispatch(startApp());

  function kill() {
    isAlive = false;
  }

  return { store, processServices, kill };
}
