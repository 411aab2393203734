import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { NoteColour } from "@/domain/notes/note";
import { notePalettes, radii, spacing } from "@/theme";

/** The note-coloured area that fills the editor and Quick capture. */
export function NoteSurface({ colour, children }: { colour: NoteColour; children: ReactNode }) {
  return <View style={[styles.surface, { backgroundColor: notePalettes[colour].background }]}>{children}</View>;
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: "hidden", marginHorizontal: spacing.md, marginVertical: 6, borderRadius: radii.sheet },
});
