import { useFocusEffect } from "expo-router";

import { returnToBoard } from "@/navigation/routes";

/** Returns to the Board. Rendered for a link that is unknown or lacks its input. */
export function BoardRedirect() {
  useFocusEffect(returnToBoard);
  return null;
}
