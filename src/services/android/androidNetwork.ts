import NetInfo from "@react-native-community/netinfo";

import type { NetworkService } from "@/services/NetworkService";

export function createAndroidNetwork(): NetworkService {
  // The ad is the app's only network request, so the library's reachability probe is disabled.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected === true)),
  };
}
