export const board = {
  title: "Notes",
  capturePrompt: "Jot something down…",
  newNote: "New note",
  voiceNote: "Voice note",
  advertisement: "Advertisement",
  filters: { all: "All {{count, number}}", lists: "Lists", reminders: "Reminders", voice: "Voice" },
  empty: {
    all: { title: "No notes yet", message: "Tap + to write one. Try “checklist: milk, eggs and bread”." },
    lists: { title: "No lists yet", message: "Start a note with “checklist:”, or switch on Checklist in any note." },
    reminders: { title: "Nothing coming up", message: "Tap + and try “remind me at 5 to call the plumber”." },
    voice: { title: "No voice notes yet", message: "Tap the microphone to record up to five minutes." },
  },
  notificationsBlocked: "Reminders are silent. Notifications are off.",
  card: {
    emptyNote: "Empty note",
    emptyChecklist: "Empty list",
    allDone: "All done",
    progress: "{{doneCount}} of {{totalCount}} done",
    hasRecording: "has a recording",
    hasReminder: "has a reminder",
    options: "Note options",
  },
} as const;
