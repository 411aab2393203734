import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";

import { useAppSelector } from "@/hooks/useAppStore";
import { RingingOverlay } from "@/screens/ringing/RingingOverlay";
import { colours } from "@/theme";

import { LaunchRequestHandler } from "./LaunchRequestHandler";
import { StorageErrorScreen } from "./StorageErrorScreen";
import { ToastTimer } from "./ToastTimer";

const SCREEN_OPTIONS = { headerShown: false };
const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colours.background } };

export function RootLayout() {
  const isReady = useAppSelector((state) => state.storage.status === "ready");
  const failure = useAppSelector((state) => state.storage.failure);

  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style="light" />
      {failure && <StorageErrorScreen failure={failure} />}
      {isReady && (
        <>
          <Stack screenOptions={SCREEN_OPTIONS} />
          <RingingOverlay />
          <LaunchRequestHandler />
          <ToastTimer />
        </>
      )}
    </ThemeProvider>
  );
}
