import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ChevronDownIcon, ChevronRightIcon } from "@/components/ui/icons";
import { TextButton } from "@/components/ui/TextButton";
import { countLines } from "@/domain/checklist/lineOrder";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import type { EditedNote } from "@/screens/editor/editedNote";
import { reopenAllLines } from "@/store/lines/lineThunks";
import { selectLines } from "@/store/notes/noteSelectors";
import { colours, notePalettes, sizes, surfaces } from "@/theme";

import { rowStyles } from "./rowStyles";

interface DoneHeaderRowProps {
  note: EditedNote;
  isExpanded: boolean;
  onToggle: (isExpanded: boolean) => void;
}

export function DoneHeaderRow({ note: { noteId, colour }, isExpanded, onToggle }: DoneHeaderRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const doneCount = useAppSelector((state) => countLines(selectLines(state, noteId)).doneCount);
  const { accent } = notePalettes[colour];
  const ChevronIcon = isExpanded ? ChevronDownIcon : ChevronRightIcon;

  return (
    <View style={styles.header}>
      <View style={styles.divider} />
      <View style={rowStyles.row}>
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => onToggle(!isExpanded)}
          style={({ pressed }) => [rowStyles.row, styles.toggle, pressed && surfaces.pressed]}
        >
          <View style={rowStyles.leadingColumn}>
            <ChevronIcon size={22} color={accent} />
          </View>
          <AppText variant="action" colour={accent}>
            {t("editor.doneGroup", { doneCount })}
          </AppText>
        </Pressable>
        <TextButton label={t("editor.reopenAll")} colour={accent} onPress={() => dispatch(reopenAllLines(noteId))} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 6, paddingEnd: sizes.notePadding },
  divider: { height: 1, marginStart: sizes.notePadding, backgroundColor: colours.noteDivider },
  toggle: { flex: 1 },
});
