import { AppState, TextInput } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import type { LaunchService } from "@/services/LaunchService";
import { launchModule } from "~/modules/stickler/src/LaunchModule";

/** A request can open its screen before the window has focus, and Android ignores `autoFocus`'s keyboard until then. */
function showKeyboardOnWindowFocus(): void {
  const subscription = AppState.addEventListener("focus", () => {
    subscription.remove();
    if (TextInput.State.currentlyFocusedInput()) KeyboardController.setFocusTo("current");
  });
}

export const androidLaunch: LaunchService = {
  takeRequests() {
    const requests = launchModule.takeRequests();
    if (requests.some(({ type }) => type === "newNote" || type === "addLine")) showKeyboardOnWindowFocus();
    return requests;
  },
  subscribe(listener) {
    const subscription = launchModule.addListener("onRequestEnqueued", listener);
    return () => subscription.remove();
  },
  returnToCaller: () => launchModule.moveTaskToBack(),
};
