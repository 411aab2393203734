import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Provider as StoreProvider } from "react-redux";

import { ServicesContext } from "@/hooks/useServices";
import { i18n } from "@/i18n";
import type { DeviceServices } from "@/services/DeviceServices";
import type { AppStore } from "@/store/createAppStore";

interface AppProvidersProps {
  store: AppStore;
  services: DeviceServices;
  children: ReactNode;
}

export function AppProviders({ store, services, children }: AppProvidersProps) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <KeyboardProvider>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
