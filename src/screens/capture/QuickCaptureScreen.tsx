import { router, useFocusEffect } from "expo-router";
import { type ComponentRef, useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, type TextInput } from "react-native";

import { NoteSurface } from "@/components/notes/NoteSurface";
import { NoteTextInput } from "@/components/notes/NoteTextInput";
import { Screen } from "@/components/Screen";
import { Button } from "@/components/ui/Button";
import { Chip, ChipScroller } from "@/components/ui/Chip";
import { PageActions } from "@/components/ui/Page";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useAutosavedText } from "@/hooks/useAutosavedText";
import { settingsChanged } from "@/store/settings/settingsSlice";
import { sizes } from "@/theme";

export function QuickCaptureScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const { captureDraft, defaultColour } = useAppSelector((state) => state.settings);
  const saveDraft = useCallback((text: string) => dispatch(settingsChanged({ captureDraft: text })), [dispatch]);
  const { text, setText, flushText } = useAutosavedText(captureDraft, saveDraft);
  const focusInput = useCallback(() => inputRef.current?.focus(), []);

  // `autoFocus` covers the first visit, and this covers the return from the preview.
  useFocusEffect(focusInput);

  function replaceText(newText: string): void {
    setText(newText.trimStart());
    focusInput();
  }

  function openPreview(): void {
    flushText();
    Keyboard.dismiss();
    router.navigate("/preview");
  }

  const listPrefix = t("capture.phrases.checklist");
  const footer = (
    <>
      <ChipScroller>
        <Chip label={listPrefix} onPress={() => replaceText(text.startsWith(listPrefix) ? text : `${listPrefix} ${text}`)} />
        {[t("capture.phrases.reminder"), t("capture.phrases.alarm")].map((phrase) => (
          <Chip key={phrase} label={phrase} onPress={() => replaceText(`${text.trimEnd()} ${phrase} `)} />
        ))}
      </ChipScroller>
      <PageActions>
        <Button label={t("common.save")} isDisabled={text.trim() === ""} onPress={openPreview} />
      </PageActions>
    </>
  );

  return (
    <Screen avoidsKeyboard header={<ScreenHeader navigationType="close" title={t("capture.title")} />} footer={footer}>
      <NoteSurface colour={defaultColour}>
        <NoteTextInput
          ref={inputRef}
          autoFocus
          scrollEnabled
          field="body"
          variant="capture"
          colour={defaultColour}
          aria-label={t("capture.inputLabel")}
          placeholder={t("capture.placeholder")}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
      </NoteSurface>
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, padding: sizes.notePadding },
});
