import { router } from "expo-router";
import { useEffect } from "react";

import { useAppDispatch } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";
import { i18n } from "@/i18n";
import { getNoteHref, openNote } from "@/navigation/routes";
import type { LaunchRequest } from "@/services/LaunchService";
import { recordingRequested, shareReceived } from "@/store/launch/launchSlice";
import { appendBlankLine } from "@/store/lines/lineThunks";
import { selectNote } from "@/store/notes/noteSelectors";
import { toastShown } from "@/store/toast/toastSlice";
import type { AppThunk } from "@/store/types";

function openShare(text: string, subject: string): AppThunk {
  return (dispatch, _getState, { services }) => {
    if (text.trim() === "") {
      dispatch(toastShown({ message: i18n.t("toasts.shareWithoutText") }));
      return;
    }
    const shareId = services.createId();
    dispatch(shareReceived({ id: shareId, text, subject }));
    router.push({ pathname: "/share", params: { shareId } });
  };
}

function openLaunchRequest(request: LaunchRequest): AppThunk {
  return (dispatch, getState) => {
    switch (request.type) {
      case "share":
        return dispatch(openShare(request.text, request.subject));
      case "configureWidget":
        return router.navigate(`/widget/${request.widgetId}`);
      case "newNote":
        return router.navigate("/capture");
      case "voiceNote":
        dispatch(recordingRequested());
        return router.navigate("/voice");
      case "openNote":
        return openNote(request.noteId);
      case "addLine": {
        const { noteId } = request;
        const lineId = selectNote(getState(), noteId)?.isChecklist ? dispatch(appendBlankLine(noteId)) : undefined;
        return router.navigate(getNoteHref(noteId, lineId));
      }
    }
  };
}

/** Opens the route for each share, tile, shortcut, widget or notification request. */
export function LaunchRequestHandler() {
  const dispatch = useAppDispatch();
  const { launch } = useServices();

  useEffect(() => {
    function openWaitingRequests(): void {
      for (const request of launch.takeRequests()) dispatch(openLaunchRequest(request));
    }
    const unsubscribe = launch.subscribe(openWaitingRequests);
    openWaitingRequests();
    return unsubscribe;
  }, [dispatch, launch]);

  return null;
}
