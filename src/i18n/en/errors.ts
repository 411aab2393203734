export const errors = {
  documents: {
    notes: "notes",
    lines: "checklist lines",
    reminders: "reminders",
    widgetBindings: "widgets",
    settings: "settings",
  },
  recovered: "A damaged file was restored from its last good copy. Your latest change to {{documents}} may be missing.",
  writeFailed: "Your changes aren’t saved yet. Your phone may be out of space.",
  retry: "Retry",
  storage: {
    unreadable: {
      title: "Couldn’t open your notes",
      message: "Your phone didn’t let Stickler read your {{document}}. Nothing was changed. Restarting the phone can help.",
    },
    damaged: {
      title: "A file is damaged",
      message:
        "The file with your {{document}} can’t be read, and nothing was changed. You can continue without it, then import a backup. The damaged file is kept.",
    },
    newerVersion: {
      title: "Update Stickler",
      message: "Your {{document}} were saved by a newer version of Stickler. Update the app to open them. Nothing was changed.",
    },
    continueWithout: "Continue without {{document}}",
  },
  crash: { title: "Something went wrong", message: "Your saved notes are safe, and your alarms will still ring." },
} as const;
