export { CrashScreen as ErrorBoundary } from "@/screens/root/CrashScreen";
export { RootLayout as default } from "@/screens/root/RootLayout";

/** Keeps the Board under a screen that a link opens. */
export const unstable_settings = { anchor: "index" };
