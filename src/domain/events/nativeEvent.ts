interface ReminderReference {
  reminderId: string;
  /** The `revision` of the `ScheduleRequest` that produced the event. */
  revision: number;
}

interface WidgetLineReference {
  widgetId: number;
  noteId: string;
  lineId: string;
}

/** `occurrenceAtMs` is the occurrence's scheduled instant, also when it fires late or again after a snooze. */
export type ReminderEventPayload =
  | ({ type: "reminderFired"; occurrenceAtMs: number } & ReminderReference)
  | ({ type: "reminderMissed"; occurrenceAtMs: number } & ReminderReference)
  | ({ type: "reminderSnoozed"; snoozeUntilMs: number } & ReminderReference)
  | ({ type: "reminderCompleted" } & ReminderReference)
  | ({ type: "reminderDismissed" } & ReminderReference);

export type NativeEventPayload =
  | ReminderEventPayload
  | { type: "localDateChanged" }
  | ({ type: "widgetLineChanged"; done: boolean } & WidgetLineReference)
  | ({ type: "widgetUndoRequested" } & WidgetLineReference)
  | { type: "widgetBound"; widgetId: number; noteId: string }
  | { type: "widgetRemoved"; widgetId: number };

interface EventMetadata {
  id: string;
  timestampMs: number;
}

/** Something that happened outside JavaScript. It holds ids and no note text. */
export type NativeEvent = NativeEventPayload & EventMetadata;
export type ReminderEvent = ReminderEventPayload & EventMetadata;
