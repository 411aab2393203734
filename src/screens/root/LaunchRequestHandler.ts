import { type Href, useRouter } from "expo-router";
import { useEffect } from "react";

import { useAppStore } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";
import { i18n } from "@/i18n";
import { getNoteHref } from "@/navigation/routes";
import type { LaunchRequest } from "@/services/LaunchService";
import { recordingRequested, shareReceived } from "@/store/launch/launchSlice";
import { needsRuntimeReload } from "@/store/lifecycleThunks";
import { appendBlankLine } from "@/store/lines/lineThunks";
import { selectNote } from "@/store/notes/noteSelectors";
import { toastShown } from "@/store/toast/toastSlice";
import type { AppThunk } from "@/store/types";

function getShareHref(shareId: string): Href {
  return { pathname: "/share", params: { shareId } };
}

function acceptShare(text: string, subject: string): AppThunk<Href | null> {
  return (dispatch, _getState, { services }) => {
    if (text.trim() === "") {
      dispatch(toastShown({ message: i18n.t("toasts.shareWithoutText") }));
      return null;
    }
    const shareId = services.createId();
    dispatch(shareReceived({ id: shareId, text, subject }));
    return getShareHref(shareId);
  };
}

/** Puts the request's input into the store, and returns the route that shows it. */
function acceptRequest(request: LaunchRequest): AppThunk<Href | null> {
  return (dispatch, getState) => {
    switch (request.type) {
      case "share":
        return dispatch(acceptShare(request.text, request.subject));
      case "configureWidget":
        return `/widget/${request.widgetId}`;
      case "newNote":
        return "/capture";
      case "voiceNote":
        dispatch(recordingRequested());
        return "/voice";
      case "openNote":
        return getNoteHref(request.noteId);
      case "addLine": {
        const { noteId } = request;
        return getNoteHref(noteId, selectNote(getState(), noteId)?.isChecklist ? dispatch(appendBlankLine(noteId)) : undefined);
      }
    }
  };
}

/** Opens the route for each share, tile, shortcut, widget or notification request. */
export function LaunchRequestHandler() {
  const { dispatch, getState } = useAppStore();
  // The imported `router` throws until the first render has finished, and a request can be waiting before that.
  const router = useRouter();
  const { launch } = useServices();

  useEffect(() => {
    function openWaitingRequests(): void {
      // `resumeApp` is about to reload the runtime, so the requests wait for the new one.
      if (dispatch(needsRuntimeReload())) return;
      for (const request of launch.takeRequests()) {
        const href = dispatch(acceptRequest(request));
        if (href === null) continue;
        if (request.type === "share") router.push(href);
        else router.navigate(href);
      }
    }
    // The store outlives an activity that Android recreates, and the routes do not.
    for (const { id } of getState().launch.pendingShares) router.push(getShareHref(id));
    const unsubscribe = launch.subscribe(openWaitingRequests);
    openWaitingRequests();
    return unsubscribe;
  }, [dispatch, getState, launch, router]);

  return null;
}
