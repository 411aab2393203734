import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { ColourPicker } from "@/components/notes/ColourPicker";
import { AppText } from "@/components/ui/AppText";
import { BellIcon, type IconComponent, SquaresPlusIcon, SwatchIcon, TrashIcon } from "@/components/ui/icons";
import { Sheet } from "@/components/ui/Sheet";
import { useWidgetPinning } from "@/components/widgets/useWidgetPinning";
import { useAppDispatch } from "@/hooks/useAppStore";
import { editNote } from "@/store/notes/noteThunks";
import { colours, fonts, radii, spacing, surfaces } from "@/theme";

import type { EditedNote } from "./editedNote";

interface ToolbarButtonProps {
  icon: IconComponent;
  label: string;
  colour?: string;
  onPress: () => void;
}

function ToolbarButton({ icon: Icon, label, colour = colours.textPrimary, onPress }: ToolbarButtonProps) {
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.button, pressed && surfaces.pressed]}>
      <Icon size={22} color={colour} />
      <AppText variant="badge" colour={colour} isCentred maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
}

export function EditorToolbar({
  note: { noteId, colour, openReminderSheet },
  onDelete,
}: {
  note: EditedNote;
  onDelete: () => void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { pinNote, manualPinSheet } = useWidgetPinning();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [isColourSheetOpen, setIsColourSheetOpen] = useState(false);

  return (
    <>
      {!isKeyboardVisible && (
        <View role="toolbar" style={[styles.toolbar, surfaces.outlined]}>
          <ToolbarButton icon={SwatchIcon} label={t("common.colour")} onPress={() => setIsColourSheetOpen(true)} />
          <ToolbarButton icon={BellIcon} label={t("editor.remind")} onPress={() => openReminderSheet(null)} />
          <ToolbarButton icon={SquaresPlusIcon} label={t("editor.homeScreen")} onPress={() => pinNote(noteId)} />
          <ToolbarButton icon={TrashIcon} label={t("common.delete")} colour={colours.danger} onPress={onDelete} />
        </View>
      )}
      {isColourSheetOpen && (
        <Sheet title={t("common.colour")} onClosed={() => setIsColourSheetOpen(false)}>
          {(closeSheet) => (
            <ColourPicker
              selectedColour={colour}
              onSelect={(selectedColour) => {
                dispatch(editNote(noteId, { colour: selectedColour }));
                closeSheet();
              }}
            />
          )}
        </Sheet>
      )}
      {manualPinSheet}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    marginHorizontal: spacing.md,
    marginTop: 6,
    marginBottom: spacing.lg,
    borderRadius: radii.sheet,
  },
  button: { flexGrow: 1, minWidth: "22%", minHeight: 62, alignItems: "center", justifyContent: "center", gap: spacing.xs },
  label: { fontFamily: fonts.medium },
});
