export const notifications = {
  missedChannelName: "Missed reminders",
  missedTitle_one: "You missed a reminder",
  missedTitle_other: "You missed {{count}} reminders",
  missedItem: "{{time}} · {{title}}",
  checklistCompletion: "Done ticks the whole list ({{count}} left)",
  testAlarmTitle: "Test alarm",
  testAlarmDetail: "This is how your alarms will ring.",
} as const;
