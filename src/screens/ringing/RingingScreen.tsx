import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { HaloIcon } from "@/components/ui/HaloIcon";
import { BellAlertIcon, CheckIcon } from "@/components/ui/icons";
import { Page, PageActions } from "@/components/ui/Page";
import { useAppDispatch } from "@/hooks/useAppStore";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { useServices } from "@/hooks/useServices";
import { formatTime } from "@/i18n/dateTimeFormats";
import { applyReminderAction, type SchedulerKey } from "@/store/reminders/applyReminderAction";
import { colours, spacing } from "@/theme";

/** A press meant for the previous screen or the previous alarm must not mark an unseen line done. */
const BUTTON_ENABLE_DELAY_MS = 500;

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
  const [areButtonsEnabled, setAreButtonsEnabled] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setAreButtonsEnabled(true), BUTTON_ENABLE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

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
          isDisabled={!areButtonsEnabled}
          style={styles.doneButton}
        />
        <ButtonRow>
          {(["snooze", "dismiss"] as const).map((action) => (
            <Button
              key={action}
              variant="secondary"
              label={t(`reminders.ringing.${action}`)}
              onPress={() => dispatch(applyReminderAction(schedulerKey, action))}
              isDisabled={!areButtonsEnabled}
            />
          ))}
        </ButtonRow>
      </PageActions>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.xl, padding: spacing.xl },
  icon: { alignItems: "center" },
  doneButton: { minHeight: 64 },
});
