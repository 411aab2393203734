import { Pressable, StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { IconComponent } from "@/components/ui/icons";
import type { NoteColour } from "@/domain/notes/note";
import { getHitSlop, notePalettes, sizes, spacing, surfaces } from "@/theme";

interface NoteChipProps {
  icon: IconComponent;
  label: string;
  accessibleName?: string;
  colour: NoteColour;
  onPress: () => void;
}

/** A dashed button on a note-coloured surface. */
export function NoteChip({ icon: Icon, label, accessibleName, colour, onPress }: NoteChipProps) {
  const { accent } = notePalettes[colour];
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      hitSlop={getHitSlop(sizes.largeChip)}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.chip, { borderColor: accent }, pressed && surfaces.pressed]}
    >
      <Icon size={16} color={accent} strokeWidth={2} />
      <AppText variant="action" colour={accent} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.largeChip,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: sizes.largeChip / 2,
    borderWidth: 1,
    borderStyle: "dashed",
  },
  label: { flexShrink: 1 },
});
