export const time = {
  day: { yesterday: "Yesterday", today: "Today", tomorrow: "Tomorrow" },
  dayInSentence: { yesterday: "yesterday", today: "today", tomorrow: "tomorrow" },
  dayAtTime: "{{day}} at {{time}}",
  minutes: "{{minutes}} min",
  hours: "{{hours}} h",
  hoursAndMinutes: "{{hours}} h {{minutes}} min",
  days_one: "{{count}} day",
  days_other: "{{count}} days",
} as const;
