/** Reloads the page at the Board, as if Android had killed and started the app. `fixture` replaces the stored data. */
export function restartApp(fixture?: "empty" | "sample" | "large"): void {
  location.assign(fixture ? `/?fixture=${fixture}` : "/");
}
