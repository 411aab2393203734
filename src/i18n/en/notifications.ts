export const notifications = {
  missedChannelName: "Missed reminders",
  missedTitle_one: "You missed a reminder",
  missedTitle_other: "You missed {{count}} reminders",
  missedItem: "{{time}} · {{title}}",
  doneTicksChecklist_one: "Done ticks the 1 line left",
  doneTicksChecklist_other: "Done ticks all {{count}} lines left",
  testAlarmTitle: "Test alarm",
  testAlarmDetail: "This is how your alarms will ring.",
} as const;
