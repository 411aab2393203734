import { AppState, TextInput } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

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

it.each([
  { request: { type: "newNote" }, expectedCalls: [["current"]] },
  { request: { type: "addLine", noteId: "note-1" }, expectedCalls: [["current"]] },
  { request: { type: "openNote", noteId: "note-1" }, expectedCalls: [] },
])(
  "requests the keyboard $expectedCalls.length times when the window gains focus after $request.type",
  ({ request, expectedCalls }) => {
    jest.clearAllMocks();
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({});
    launchModule.takeRequests = () => [request];
    androidLaunch.takeRequests();

    for (const [, handleFocus] of AppState.addEventListener.mock.calls) handleFocus();

    expect(KeyboardController.setFocusTo.mock.calls).toEqual(expectedCalls);
  },
);
