import { router } from "expo-router";
import { useState } from "react";

import { useAppDispatch, useAppStore } from "@/hooks/useAppStore";
import { BoardRedirect } from "@/navigation/BoardRedirect";
import { settingsChanged } from "@/store/settings/settingsSlice";

import { ParsePreview } from "./ParsePreview";

/** Quick capture and its preview. */
const CAPTURE_SCREEN_COUNT = 2;

/** Previews the Quick capture draft. Back keeps the draft; saving or cancelling clears it. */
export function DraftPreviewScreen() {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [text] = useState(() => store.getState().settings.captureDraft);
  if (text.trim() === "") return <BoardRedirect />;

  return (
    <ParsePreview
      input={{ text, subject: "" }}
      onInputConsumed={() => dispatch(settingsChanged({ captureDraft: "" }))}
      onFinish={() => router.dismiss(CAPTURE_SCREEN_COUNT)}
    />
  );
}
