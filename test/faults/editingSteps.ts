import fc from "fast-check";

import { createCapturePreview } from "@/domain/notes/createCapturePreview";
import { deleteLine } from "@/store/lines/lineDeletionThunks";
import { addLines, editLineText, setLineDone } from "@/store/lines/lineThunks";
import { createNoteFromDraft } from "@/store/notes/captureThunks";
import { selectLines, selectNote, selectNoteIds } from "@/store/notes/noteSelectors";
import { deleteNote, disableChecklist, editNote, enableChecklist } from "@/store/notes/noteThunks";
import { setReminder } from "@/store/reminders/reminderThunks";
import { settingsChanged } from "@/store/settings/settingsSlice";
import { applyToastUndo, expireToast } from "@/store/toast/toastThunks";
import { createDraftFixture } from "~/test/fixtures/drafts";

/** Each edit returns the actions that a screen dispatches, or undefined when it has no note or line to change. */
const EDITS = {
  typeDraft: ({ captureDraft, word }) => [settingsChanged({ captureDraft: `${captureDraft} ${word}` })],
  confirmDraft({ captureDraft, word, now, targetIndex }) {
    const text = `${targetIndex % 2 === 0 ? "checklist:" : ""}${captureDraft} ${word}`;
    const { parsedDraft } = createCapturePreview({ text, subject: "" }, now);
    return [createNoteFromDraft(parsedDraft, "blue"), settingsChanged({ captureDraft: "" })];
  },
  addText({ note, word }) {
    if (note?.isChecklist) return [addLines(note.id, [{ text: word, done: false }], { side: "end" })];
    return note && [editNote(note.id, { body: `${note.body}\n${word}` })];
  },
  toggleChecklist: ({ note }) => note && [note.isChecklist ? disableChecklist(note.id) : enableChecklist(note.id)],
  editLine: ({ line, word }) => line && [editLineText(line, `${line.text} ${word}`)],
  toggleLine: ({ line }) => line && [setLineDone(line, !line.done)],
  setReminder: ({ note, line }) => note && [setReminder({ noteId: note.id, lineId: line?.id ?? null }, createDraftFixture())],
  deleteLine: ({ line }) => line && [deleteLine(line)],
  deleteNote: ({ note }) => note && [deleteNote(note.id)],
  eraseNote: ({ note }) => note && [deleteNote(note.id), expireToast()],
  applyUndo: () => [applyToastUndo()],
};

/** Changes that Kotlin records in the event queue. */
const NATIVE_CHANGES = {
  tapWidget({ eventQueue }, { line }) {
    if (!line) return;
    eventQueue.appendEvent({ type: "widgetLineChanged", widgetId: 1, noteId: line.noteId, lineId: line.id, done: !line.done });
  },
  pressDone({ reminderScheduler }) {
    const [notification] = reminderScheduler.getNotifications();
    if (notification) void reminderScheduler.applyReminderAction(notification.osAlarmId, "done");
  },
  pinNote({ widgets }, { note }) {
    if (note) void widgets.requestPin(note.id);
  },
};

function createChangeArbitrary(changes) {
  return fc.record({ name: fc.constantFrom(...Object.keys(changes)), targetIndex: fc.nat(11) });
}

/** A step is a burst of edits that share one write, or one native change. */
export const stepArbitrary = fc.oneof(
  { weight: 2, arbitrary: fc.array(createChangeArbitrary(EDITS), { minLength: 1, maxLength: 3 }) },
  { weight: 1, arbitrary: fc.tuple(createChangeArbitrary(NATIVE_CHANGES)) },
);

export function isNativeStep([{ name }]) {
  return name in NATIVE_CHANGES;
}

function selectTargets(state, targetIndex: number) {
  const noteIds = selectNoteIds(state);
  const note = selectNote(state, noteIds[targetIndex % noteIds.length]);
  const lines = note?.isChecklist ? selectLines(state, note.id) : [];
  return { note, line: lines[targetIndex % lines.length], captureDraft: state.settings.captureDraft, targetIndex };
}

/** Starts `step` without waiting for its writes. Every word that it types is unique, given a unique `stepIndex`. */
export function startStep({ store, services }, step, stepIndex: number) {
  step.forEach(({ name, targetIndex }, changeIndex) => {
    const targets = selectTargets(store.getState(), targetIndex);
    if (isNativeStep(step)) return NATIVE_CHANGES[name](services, targets);
    const actions = EDITS[name]({ ...targets, word: `word${stepIndex}x${changeIndex}`, now: services.clock.getNow() });
    actions?.forEach((action) => store.dispatch(action));
  });
}
