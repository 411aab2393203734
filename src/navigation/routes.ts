import { type Href, router } from "expo-router";

/** `focusedLineId` names an existing line to start editing. */
export function getNoteHref(noteId: string, focusedLineId?: string): Href {
  return { pathname: "/note/[noteId]", params: focusedLineId ? { noteId, focusedLineId } : { noteId } };
}

export function openNote(noteId: string): void {
  router.navigate(getNoteHref(noteId));
}

export function returnToBoard(): void {
  router.dismissTo("/");
}

/** Goes to the previous screen, or to the Board when a link opened the current one. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
