import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { CheckIcon } from "@/components/ui/icons";
import { NOTE_COLOURS, type NoteColour } from "@/domain/notes/note";
import { colours, notePalettes, radii, sizes, spacing, surfaces } from "@/theme";

interface ColourPickerProps {
  selectedColour: NoteColour;
  onSelect: (colour: NoteColour) => void;
}

export function ColourPicker({ selectedColour, onSelect }: ColourPickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("common.colour")} style={styles.picker}>
      {NOTE_COLOURS.map((colour) => {
        const isSelected = colour === selectedColour;
        return (
          <Pressable
            key={colour}
            role="radio"
            aria-label={t(`common.colours.${colour}`)}
            aria-checked={isSelected}
            hitSlop={spacing.xs}
            onPress={() => onSelect(colour)}
            style={({ pressed }) => [styles.option, isSelected && styles.selectedOption, pressed && surfaces.pressed]}
          >
            <View style={[styles.swatch, { backgroundColor: notePalettes[colour].background }]}>
              {isSelected && <CheckIcon size={20} color={notePalettes[colour].accent} strokeWidth={2.4} />}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { maxWidth: 400, flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  option: {
    flex: 1,
    maxWidth: sizes.button,
    aspectRatio: 1,
    padding: 2,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: "transparent",
  },
  selectedOption: { borderColor: colours.textPrimary },
  swatch: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radii.control },
});
