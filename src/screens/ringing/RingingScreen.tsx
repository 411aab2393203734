import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { HaloIcon } from "@/components/ui/HaloIcon";
import { BellAlertIcon, CheckIcon } from "@/components/ui/icons";
import { Page, PageActions } from "@/components/ui/Page";
import { useAppDispatch } from "@/hooks/useAppStore";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { useServices } from "@/hooks/useServices";
import { formatTime } from "@/i18n/dateTimeFormats";
import { applyReminderAction, type SchedulerKey } from "@/store/reminders/applyReminderAction";
import { colours, spacing } from "@/theme";

interface RingingScreenProps {
  schedulerKey: SchedulerKey;
  otherAlarmCount: number;
  /** The card that says what the alarm is for. */
  children: ReactNode;
}

export function RingingScreen({ schedulerKey, otherAlarmCount, children }: RingingScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const time = formatTime(useCurrentMinute(), useServices().locale.getPreferences());

  return (
    <Page>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.icon}>
          <HaloIcon icon={BellAlertIcon} isPulsing />
        </View>
        <AppText role="heading" variant="display" isCentred maxFontSizeMultiplier={1}>
          {time}
        </AppText>
        {children}
        {otherAlarmCount > 0 && (
          <AppText variant="chip" colour={colours.warning} isCentred>
            {t("reminders.ringing.otherAlarms", { count: otherAlarmCount })}
          </AppText>
        )}
      </ScrollView>
      <PageActions>
        <Button
          icon={CheckIcon}
          label={t("reminders.ringing.done")}
          onPress={() => dispatch(applyReminderAction(schedulerKey, "done"))}
          style={styles.doneButton}
        />
        <View style={styles.secondaryButtons}>
          {(["snooze", "dismiss"] as const).map((action) => (
            <Button
              key={action}
              variant="secondary"
              label={t(`reminders.ringing.${action}`)}
              onPress={() => dispatch(applyReminderAction(schedulerKey, action))}
              style={styles.secondaryButton}
            />
          ))}
        </View>
      </PageActions>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.xl, padding: spacing.xl },
  icon: { alignItems: "center" },
  doneButton: { minHeight: 64 },
  secondaryButtons: { flexDirection: "row", gap: spacing.sm },
  secondaryButton: { flex: 1 },
});
