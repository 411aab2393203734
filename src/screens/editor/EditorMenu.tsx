import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { DocumentDuplicateIcon, EllipsisVerticalIcon, TrashIcon } from "@/components/ui/icons";
import { type MenuItem, MenuSheet } from "@/components/ui/MenuSheet";
import { useAppDispatch, useAppStore } from "@/hooks/useAppStore";
import { flushAllAutosaves } from "@/hooks/useAutosavedText";
import { getNoteHref } from "@/navigation/routes";
import { deleteDoneLines } from "@/store/lines/lineDeletionThunks";
import { selectLines } from "@/store/notes/noteSelectors";
import { duplicateNote } from "@/store/notes/noteThunks";
import { colours } from "@/theme";

export function EditorMenu({ noteId, isChecklist }: { noteId: string; isChecklist: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [openItems, setOpenItems] = useState<MenuItem[] | null>(null);

  async function openDuplicate(): Promise<void> {
    const copyId = await dispatch(duplicateNote(noteId));
    if (copyId !== null) router.replace(getNoteHref(copyId));
  }

  function openMenu(): void {
    flushAllAutosaves();
    const items: MenuItem[] = [{ icon: DocumentDuplicateIcon, label: t("editor.duplicate"), onPress: openDuplicate }];
    if (isChecklist && selectLines(store.getState(), noteId).some((line) => line.done)) {
      const onPress = () => dispatch(deleteDoneLines(noteId));
      items.push({ icon: TrashIcon, label: t("editor.deleteDoneLines"), colour: colours.danger, onPress });
    }
    setOpenItems(items);
  }

  return (
    <>
      <IconButton icon={EllipsisVerticalIcon} label={t("editor.moreOptions")} onPress={openMenu} />
      {openItems && <MenuSheet title={t("editor.moreOptions")} items={openItems} onClosed={() => setOpenItems(null)} />}
    </>
  );
}
