import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { PlusIcon } from "@/components/ui/icons";
import type { EditedNote } from "@/screens/editor/editedNote";
import { fonts, notePalettes, surfaces } from "@/theme";

import { rowStyles } from "./rowStyles";

export function AddLineRow({ note, onPress }: { note: EditedNote; onPress: () => void }) {
  const { t } = useTranslation();
  const { accent } = notePalettes[note.colour];

  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => [rowStyles.row, pressed && surfaces.pressed]}>
      <View style={rowStyles.leadingColumn}>
        <PlusIcon size={22} color={accent} />
      </View>
      <AppText variant="editor" colour={accent} style={{ fontFamily: fonts.medium }}>
        {t("editor.addLine")}
      </AppText>
    </Pressable>
  );
}
