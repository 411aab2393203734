import { useMemo } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import type { ReorderableListReorderEvent } from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";

import type { LineAnchor } from "@/domain/checklist/lineOrder";
import { useAppDispatch } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";
import { moveLineTo } from "@/store/lines/lineThunks";

import { ADD_LINE_ITEM } from "./useChecklistItems";

const DRAG_ACTIVATION_DISTANCE = 8;

/** A drop below the open lines moves the line to the end of Open. */
function getDropAnchor(items: string[], { from, to }: ReorderableListReorderEvent): LineAnchor {
  const lineId = items[to];
  if (lineId === undefined || to >= items.indexOf(ADD_LINE_ITEM)) return { side: "end" };
  return { side: to < from ? "before" : "after", lineId };
}

/** Returns the drag props of the list. `items` must not change between `setIsDragging(true)` and the drop. */
export function useLineReordering(noteId: string, items: string[], setIsDragging: (isDragging: boolean) => void) {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();

  // By default the list also takes horizontal drags, which belong to the audio seek bar in its header.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE]), []);

  return useMemo(() => {
    const handleDragChange = (isDragging: boolean) => {
      setIsDragging(isDragging);
      haptics.playEffect(isDragging ? "dragStart" : "dragEnd");
    };
    return {
      // The list uses the builder API of Gesture Handler 2, whose type name version 3 has given to its hook API.
      panGesture: panGesture as unknown as PanGesture,
      onDragStart: () => {
        "worklet";
        scheduleOnRN(handleDragChange, true);
      },
      onDragEnd: ({ from, to }: ReorderableListReorderEvent) => {
        "worklet";
        // The list calls `onReorder` only when the index changed.
        if (from === to) scheduleOnRN(handleDragChange, false);
      },
      onReorder: (event: ReorderableListReorderEvent) => {
        const id = items[event.from];
        if (id !== undefined) dispatch(moveLineTo({ id, noteId }, getDropAnchor(items, event)));
        handleDragChange(false);
      },
    };
  }, [dispatch, haptics, items, noteId, panGesture, setIsDragging]);
}
