import * as Notifications from "expo-notifications";

import { SECOND_MS } from "@/domain/time/durations";
import { i18n } from "@/i18n";
import type { MissedReminderNotifier } from "@/services/MissedReminderNotifier";

const CHANNEL_ID = "missed-reminders";
const NOTIFICATION_ID = "missed-reminders";
const ITEM_SEPARATOR = "\n";
/** `scheduleNotificationAsync` resolves before the system lists the notification. This bounds that delay. */
const PRESENTATION_TIMEOUT_MS = 5 * SECOND_MS;

async function readPresentedItems(): Promise<string[]> {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  const notification = notifications.find(({ request }) => request.identifier === NOTIFICATION_ID);
  return notification?.request.content.body?.split(ITEM_SEPARATOR) ?? [];
}

/** The library's default notification handler also presents the notification while the app is in the foreground. */
export function createAndroidMissedReminderNotifier(): MissedReminderNotifier {
  let postedItems: string[] = [];
  let postedAtMs = -Infinity;

  return {
    async showMissedReminders(items) {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: i18n.t("notifications.missedChannelName"),
        importance: Notifications.AndroidImportance.HIGH,
      });

      const presentedItems = await readPresentedItems();
      const isPresentationPending = Math.abs(Date.now() - postedAtMs) < PRESENTATION_TIMEOUT_MS;
      const earlierItems = isPresentationPending ? postedItems : presentedItems;
      postedItems = [...earlierItems, ...items.map((item) => item.replaceAll(ITEM_SEPARATOR, " "))];
      postedAtMs = Date.now();

      await Notifications.scheduleNotificationAsync({
        identifier: NOTIFICATION_ID,
        content: {
          title: i18n.t("notifications.missedTitle", { count: postedItems.length }),
          body: postedItems.join(ITEM_SEPARATOR),
        },
        trigger: { channelId: CHANNEL_ID },
      });
    },
  };
}
