export const widgets = {
  pin: "Pin to home screen",
  configureTitle: "Choose a note for the widget",
  configureEmpty: { title: "No notes yet", message: "Write one, then choose it for your widget." },
  manualPin: {
    title: "Add the widget by hand",
    message: "Your home screen doesn’t let apps add widgets, but you can:",
    steps: {
      hold: "Touch and hold an empty spot on the home screen.",
      drag: "Tap Widgets, then drag Stickler into place.",
      choose: "Choose this note from the list.",
    },
    confirm: "Got it",
  },
} as const;
