import { launchModule } from "~/modules/stickler/src/LaunchModule";

import { androidLaunch } from "./androidLaunch";

jest.mock("~/modules/stickler/src/LaunchModule", () => ({ launchModule: new globalThis.expo.EventEmitter() }));

it("calls the listener when the module enqueues a request", () => {
  const listener = jest.fn();
  androidLaunch.subscribe(listener);

  launchModule.emit("onRequestEnqueued");

  expect(listener).toHaveBeenCalledTimes(1);
});

it("does not call an unsubscribed listener", () => {
  const listener = jest.fn();
  const unsubscribe = androidLaunch.subscribe(listener);

  unsubscribe();
  launchModule.emit("onRequestEnqueued");

  expect(listener).not.toHaveBeenCalled();
});
