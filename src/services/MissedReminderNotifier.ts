export interface MissedReminderNotifier {
  /** Shows the one notification for missed reminders. `items` are added to those of a notification that is still shown. */
  showMissedReminders(items: string[]): Promise<void>;
}
