import { SNOOZE_DURATION_MS } from "@/domain/reminders/reminder";
import { i18n } from "@/i18n";
import type { PreviewServices } from "~/dev/createPreviewServices";

import { ButtonRow, PanelSection } from "./controls";
import { useFakeState } from "./useFakeState";

export function NotificationShade({ clock, launch, missedReminderNotifier, permissions, reminderScheduler }: PreviewServices) {
  useFakeState(reminderScheduler);
  useFakeState(permissions);
  const { items: missedItems } = useFakeState(missedReminderNotifier);
  const notifications = reminderScheduler.getNotifications();

  return (
    <PanelSection title="Notification shade">
      <ButtonRow
        actions={{
          "Tile: note": () => launch.sendRequest({ type: "newNote" }),
          "Tile: voice": () => launch.sendRequest({ type: "voiceNote" }),
        }}
      />
      {notifications.length + missedItems.length === 0 && <p>Nothing to show.</p>}
      {notifications.map(({ osAlarmId, noteId, title, detail, isAlarm }) => (
        <article key={osAlarmId} aria-label={title} className="notification">
          <button className="notification-body" onClick={() => noteId && launch.sendRequest({ type: "openNote", noteId })}>
            <small>{isAlarm ? "Stickler · ringing" : "Stickler"}</small>
            <strong>{title}</strong>
            {detail}
          </button>
          <ButtonRow
            actions={{
              Done: () => reminderScheduler.applyReminderAction(osAlarmId, "done"),
              "Snooze 10 min": () =>
                reminderScheduler.snooze(osAlarmId, new Date(clock.getNow().getTime() + SNOOZE_DURATION_MS)),
              Dismiss: () => reminderScheduler.applyReminderAction(osAlarmId, "dismiss"),
              "Swipe away": () => reminderScheduler.swipeNotification(osAlarmId),
            }}
          />
        </article>
      ))}
      {missedItems.length > 0 && (
        <article className="notification">
          <strong>{i18n.t("notifications.missedTitle", { count: missedItems.length })}</strong>
          {missedItems.map((item) => (
            <p key={item}>{item}</p>
          ))}
          <ButtonRow actions={{ "Swipe away": () => missedReminderNotifier.state.update({ items: [] }) }} />
        </article>
      )}
    </PanelSection>
  );
}
