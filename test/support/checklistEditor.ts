import { fireEvent, screen } from "@testing-library/react-native";

import { createLineFixture, createNoteFixture } from "~/test/fixtures/records";

import { fireAndSettle } from "./renderApp";

export const NOTE_URL = "/note/note-1";

/** The widget that `createChecklistDocuments` binds to its note. */
export const WIDGET_ID = 7;

/** Returns the documents of one checklist, "Groceries", that has a widget. Each line's id is its text. */
export function createChecklistDocuments(lineTexts = ["milk", "eggs", "bread"], doneTexts: string[] = []) {
  return {
    notes: [createNoteFixture({ title: "Groceries", isChecklist: true })],
    lines: lineTexts.map((text, position) => createLineFixture({ id: text, text, position, done: doneTexts.includes(text) })),
    widgetBindings: [{ widgetId: WIDGET_ID, noteId: "note-1", pendingUndoLineId: null, undoExpiresAt: null }],
  };
}

/** Returns the accessible names of the editor's rows, from the top, in their two groups. */
export function getLineGroups() {
  const getNames = (checked: boolean) =>
    screen.queryAllByRole("checkbox", { checked }).map((checkbox) => checkbox.props.accessibilityLabel);
  return { open: getNames(false), done: getNames(true) };
}

export function getLineInput() {
  return screen.getByLabelText("Line text");
}

export function changeLineText(text: string) {
  return fireAndSettle(getLineInput(), "changeText", text);
}

export async function pressEnterAt(cursorIndex: number) {
  await fireEvent(getLineInput(), "selectionChange", { nativeEvent: { selection: { start: cursorIndex, end: cursorIndex } } });
  await fireAndSettle(getLineInput(), "submitEditing");
}

export function pressBackspace() {
  return fireAndSettle(getLineInput(), "keyPress", { nativeEvent: { key: "Backspace" }, preventDefault: jest.fn() });
}
