import { useLocalSearchParams, useNavigation } from "expo-router";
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
  const navigation = useNavigation();
  const { launch } = useServices();
  const { shareId } = useLocalSearchParams<{ shareId?: string }>();
  const share = useAppSelector((state) => state.launch.pendingShares.find(({ id }) => id === shareId));

  useEffect(() => {
    if (!share) return;
    const unsubscribe = navigation.addListener("removed", () => {
      dispatch(shareClosed(share.id));
      launch.returnToCaller();
    });
    // The event follows the screen's unmount.
    return () => queueMicrotask(unsubscribe);
  }, [dispatch, launch, navigation, share]);

  return share ? <ParsePreview input={share} onFinish={navigateBack} /> : <BoardRedirect />;
}
