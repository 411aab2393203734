import type { Unsubscribe } from "./subscription";

/** Other apps can produce only "share" and "configureWidget"; the rest come from the app's own tiles, shortcuts and widgets. */
export type LaunchRequest =
  | { type: "share"; text: string; subject: string }
  | { type: "configureWidget"; widgetId: number }
  | { type: "newNote" }
  | { type: "voiceNote" }
  | { type: "openNote"; noteId: string }
  | { type: "addLine"; noteId: string };

export interface LaunchService {
  /** Removes and returns the waiting requests, oldest first, so that each is delivered once. */
  takeRequests(): LaunchRequest[];
  /** Calls `listener` when a request starts waiting. */
  subscribe(listener: () => void): Unsubscribe;
  /** Moves the app to the background, which shows the app or launcher that opened it. */
  returnToCaller(): void;
}
