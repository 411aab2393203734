import { useLocalSearchParams } from "expo-router";
import { useEffect } from "react";

import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";
import { BoardRedirect } from "@/navigation/BoardRedirect";
import { navigateBack } from "@/navigation/routes";
import { shareClosed } from "@/store/launch/launchSlice";

import { ParsePreview } from "./ParsePreview";

/** Previews shared text. Leaving it in any way, Android Back included, returns to the sharing app. */
export function SharePreviewScreen() {
  const dispatch = useAppDispatch();
  const { launch } = useServices();
  const { shareId } = useLocalSearchParams<{ shareId?: string }>();
  const share = useAppSelector((state) => state.launch.pendingShares.find(({ id }) => id === shareId));

  useEffect(() => {
    if (!share) return;
    return () => {
      dispatch(shareClosed(share.id));
      launch.returnToCaller();
    };
  }, [dispatch, launch, share]);

  return share ? <ParsePreview input={share} onFinish={navigateBack} /> : <BoardRedirect />;
}
