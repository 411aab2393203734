import type { MissedReminderNotifier } from "@/services/MissedReminderNotifier";

import { ObservableState } from "./ObservableState";

export class FakeMissedReminderNotifier implements MissedReminderNotifier {
  /** `items` is empty while no notification is shown. */
  readonly state = new ObservableState({ items: [] as string[] });

  async showMissedReminders(items: string[]): Promise<void> {
    this.state.update({ items: [...this.state.get().items, ...items] });
  }
}
