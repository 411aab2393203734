import { router } from "expo-router";
import { useState } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { BoardRedirect } from "@/navigation/BoardRedirect";
import { settingsChanged } from "@/store/settings/settingsSlice";

import { ParsePreview } from "./ParsePreview";

/** Quick capture and its preview. */
const CAPTURE_SCREEN_COUNT = 2;

/** Previews the Quick capture draft. Back keeps the draft; saving or cancelling clears it. */
export function DraftPreviewScreen() {
  const dispatch = useAppDispatch();
  const captureDraft = useAppSelector((state) => state.settings.captureDraft);
  // Keeps the preview on screen between clearing the draft and leaving.
  const [clearedDraft, setClearedDraft] = useState<string | null>(null);
  const text = clearedDraft ?? captureDraft;
  if (text.trim() === "") return <BoardRedirect />;

  function clearDraft(): void {
    setClearedDraft(text);
    dispatch(settingsChanged({ captureDraft: "" }));
  }

  return (
    <ParsePreview
      key={text}
      input={{ text, subject: "" }}
      onInputConsumed={clearDraft}
      onFinish={() => router.dismiss(CAPTURE_SCREEN_COUNT)}
    />
  );
}
