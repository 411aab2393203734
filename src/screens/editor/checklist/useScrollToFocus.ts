import { useCallback, useEffect, useRef, useState } from "react";
import type { FlatList } from "react-native";

import type { LineFocus } from "./useLineFocus";

const SCROLL_DELAY_MS = 50;

/** Returns the list props that scroll to a focused row, in steps while the rows before it have not been measured. */
export function useScrollToFocus(items: string[], focus: LineFocus | null) {
  const ref = useRef<FlatList<string>>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const index = focus?.needsScroll ? items.indexOf(focus.lineId) : -1;

  useEffect(() => {
    if (index === -1) return;
    const timeoutId = setTimeout(
      () => ref.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false }),
      SCROLL_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [index, attemptCount]);

  const onScrollToIndexFailed = useCallback((failure: { index: number; averageItemLength: number }) => {
    ref.current?.scrollToOffset({ offset: failure.index * failure.averageItemLength, animated: false });
    setAttemptCount((count) => count + 1);
  }, []);

  return { ref, onScrollToIndexFailed };
}
