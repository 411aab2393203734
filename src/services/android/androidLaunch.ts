import type { LaunchService } from "@/services/LaunchService";
import { launchModule } from "~/modules/stickler/src/LaunchModule";

export const androidLaunch: LaunchService = {
  takeRequests: () => launchModule.takeRequests(),
  subscribe(listener) {
    const subscription = launchModule.addListener("onRequestEnqueued", listener);
    return () => subscription.remove();
  },
  returnToCaller: () => launchModule.moveTaskToBack(),
};
