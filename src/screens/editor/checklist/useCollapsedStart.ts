import { useCallback, useMemo, useState } from "react";

import { ADD_LINE_ITEM } from "./useChecklistItems";

const MIN_COLLAPSED_COUNT = 8;
const CONTEXT_LINE_COUNT = 2;

/**
 * Hides the lines far above `initialLineId` until `expandItems` is called. A virtualised list has to measure every row before
 * the one that it scrolls to, which would delay typing by seconds in a long checklist.
 */
export function useCollapsedStart(allItems: string[], initialLineId: string | undefined) {
  const [collapsedCount, setCollapsedCount] = useState(() => {
    const distantLineCount = allItems.findIndex((item) => item === initialLineId) - CONTEXT_LINE_COUNT;
    return distantLineCount < MIN_COLLAPSED_COUNT ? 0 : distantLineCount;
  });
  const hiddenCount = Math.min(collapsedCount, allItems.indexOf(ADD_LINE_ITEM));
  const items = useMemo(() => allItems.slice(hiddenCount), [allItems, hiddenCount]);
  const expandItems = useCallback(() => setCollapsedCount(0), []);
  return { items, hiddenCount, expandItems };
}
