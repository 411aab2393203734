import debounce from "lodash.debounce";
import { useMemo, useState } from "react";
import { shallowEqual } from "react-redux";

import type { ChecklistLine } from "@/domain/checklist/checklistLine";
import { getDoneLines, getOpenLines } from "@/domain/checklist/lineOrder";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectLines } from "@/store/notes/noteSelectors";
import { motion } from "@/theme";

export const ADD_LINE_ITEM = "item:addLine";
export const DONE_HEADER_ITEM = "item:doneHeader";

function getItems(lines: readonly ChecklistLine[], isDoneExpanded: boolean): string[] {
  const openItems = [...getOpenLines(lines).map((line) => line.id), ADD_LINE_ITEM];
  const doneLineIds = getDoneLines(lines).map((line) => line.id);
  if (doneLineIds.length === 0) return openItems;
  return [...openItems, DONE_HEADER_ITEM, ...(isDoneExpanded ? doneLineIds : [])];
}

/**
 * Returns the list's items: open line ids, `ADD_LINE_ITEM`, `DONE_HEADER_ITEM` and done line ids. While frozen, the order
 * ignores the store, so that a change from the widget cannot shift rows during a drag or an animation.
 */
export function useChecklistItems(noteId: string, isDoneExpanded: boolean) {
  const storeItems = useAppSelector((state) => getItems(selectLines(state, noteId), isDoneExpanded), shallowEqual);
  const [items, setItems] = useState(storeItems);
  const [isDragging, setIsDragging] = useState(false);
  const [isAnimating, setIsAnimating] = useState(false);
  if (!isDragging && !isAnimating && items !== storeItems) setItems(storeItems);

  const freezeForAnimation = useMemo(() => {
    const scheduleUnfreeze = debounce(() => setIsAnimating(false), motion.long.duration);
    return () => {
      setIsAnimating(true);
      scheduleUnfreeze();
    };
  }, []);

  return { items, setIsDragging, freezeForAnimation };
}
