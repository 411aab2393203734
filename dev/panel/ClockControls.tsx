import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/domain/time/durations";
import { formatDateAndTime } from "@/i18n/dateTimeFormats";
import type { PreviewServices } from "~/dev/createPreviewServices";
import { getNextDueAtMs } from "~/test/fakes/schedule/scheduleEntry";

import { ButtonRow, PanelSection } from "./controls";
import { restartApp } from "./restartApp";
import { useFakeState } from "./useFakeState";

export function ClockControls({ clock, locale, reminderScheduler }: PreviewServices) {
  useFakeState(clock);
  const getTimeAfter = (durationMs: number) => new Date(clock.getNow().getTime() + durationMs);

  function advanceToNextReminder(): void {
    const dueAtMs = Math.min(...reminderScheduler.state.get().entries.map(getNextDueAtMs));
    if (Number.isFinite(dueAtMs)) reminderScheduler.advanceTo(new Date(dueAtMs));
  }

  function rebootPhone(offDurationMs: number): void {
    reminderScheduler.reboot(getTimeAfter(offDurationMs));
    restartApp();
  }

  return (
    <PanelSection title="Clock">
      <time>{formatDateAndTime(clock.getNow(), locale.getPreferences())}</time>
      <ButtonRow
        actions={{
          "+1 min": () => reminderScheduler.advanceTo(getTimeAfter(MINUTE_MS)),
          "+10 min": () => reminderScheduler.advanceTo(getTimeAfter(10 * MINUTE_MS)),
          "+1 hour": () => reminderScheduler.advanceTo(getTimeAfter(HOUR_MS)),
          "+1 day": () => reminderScheduler.advanceTo(getTimeAfter(DAY_MS)),
          "Advance to next reminder": advanceToNextReminder,
          "Set clock 3 h ahead": () => reminderScheduler.changeTime(getTimeAfter(3 * HOUR_MS)),
          Reboot: () => rebootPhone(0),
          "Off for 30 min": () => rebootPhone(30 * MINUTE_MS),
          "Off for 8 h": () => rebootPhone(8 * HOUR_MS),
        }}
      />
    </PanelSection>
  );
}
