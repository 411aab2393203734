import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";

import { MAX_LINE_LENGTH } from "@/domain/checklist/checklistLine";
import { isEnterPress } from "@/domain/checklist/lineInput";
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH, type NoteColour } from "@/domain/notes/note";
import { splitRows } from "@/domain/text/rows";
import { useAppDispatch } from "@/hooks/useAppStore";
import { toastShown } from "@/store/toast/toastSlice";
import { colours, notePalettes, type TextVariant, typography } from "@/theme";

const MAX_LENGTHS = { title: MAX_TITLE_LENGTH, body: MAX_BODY_LENGTH, line: MAX_LINE_LENGTH };

interface NoteTextInputProps extends ComponentProps<typeof TextInput> {
  variant: TextVariant;
  colour: NoteColour;
  onChangeText: (text: string) => void;
  /** Applies that field's rules: an edit past its limit is refused with a message, and only a body keeps line breaks. */
  field?: keyof typeof MAX_LENGTHS;
  /** Handles Enter, whether the keyboard sends it as a key or as text. The keyboard stays open. */
  onEnter?: () => void;
}

/** A borderless, wrapping text input on a note-coloured surface. */
export function NoteTextInput({ variant, colour, field, onChangeText, onEnter, style, ...inputProps }: NoteTextInputProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function handleChangeText(text: string): void {
    if (onEnter && isEnterPress(inputProps.value ?? "", text)) {
      onEnter();
    } else if (field && text.length > MAX_LENGTHS[field]) {
      dispatch(toastShown({ message: t(`toasts.${field}LengthLimit`, { limit: MAX_LENGTHS[field] }) }));
    } else {
      onChangeText(field === "title" || field === "line" ? splitRows(text).join(" ") : text);
    }
  }

  return (
    <TextInput
      multiline
      scrollEnabled={false}
      placeholderTextColor={colours.noteTextDone}
      selectionColor={colours.noteSelection}
      selectionHandleColor={notePalettes[colour].accent}
      cursorColor={notePalettes[colour].accent}
      submitBehavior={onEnter && "submit"}
      onSubmitEditing={onEnter}
      {...inputProps}
      onChangeText={handleChangeText}
      style={[typography[variant], styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, color: colours.noteText, verticalAlign: "top" },
});
