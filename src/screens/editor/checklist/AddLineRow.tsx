import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { PlusIcon } from "@/components/ui/icons";
import { useAppDispatch } from "@/hooks/useAppStore";
import { flushAllAutosaves } from "@/hooks/useAutosavedText";
import type { EditedNote } from "@/screens/editor/editedNote";
import { appendBlankLine } from "@/store/lines/lineThunks";
import { fonts, notePalettes, surfaces } from "@/theme";

import { rowStyles } from "./rowStyles";
import type { LineFocus } from "./useLineFocus";

export function AddLineRow({ note, onFocusLine }: { note: EditedNote; onFocusLine: (focus: LineFocus) => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { accent } = notePalettes[note.colour];

  function addLine(): void {
    flushAllAutosaves();
    const lineId = dispatch(appendBlankLine(note.noteId));
    if (lineId) onFocusLine({ lineId });
  }

  return (
    <Pressable role="button" onPress={addLine} style={({ pressed }) => [rowStyles.row, pressed && surfaces.pressed]}>
      <View style={rowStyles.leadingColumn}>
        <PlusIcon size={22} color={accent} />
      </View>
      <AppText variant="editor" colour={accent} style={{ fontFamily: fonts.medium }}>
        {t("editor.addLine")}
      </AppText>
    </Pressable>
  );
}
