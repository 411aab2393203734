import { useEffect } from "react";

import { UNDO_TIMEOUT_MS } from "@/domain/time/durations";
import { useAppActiveChange } from "@/hooks/useAppActiveChange";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { expireToast } from "@/store/toast/toastThunks";

/** Expires each toast after its timeout, or when the app leaves the foreground, where timers stop. */
export function ToastTimer() {
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast.current);

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(() => dispatch(expireToast()), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [dispatch, toast]);

  useAppActiveChange((isActive) => {
    if (toast && !isActive) void dispatch(expireToast());
  });

  return null;
}
