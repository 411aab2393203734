import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { BellIcon, ClockIcon, MusicalNoteIcon, PlayIcon } from "@/components/ui/icons";
import { LinkRow } from "@/components/ui/LinkRow";
import { ListGroup } from "@/components/ui/ListGroup";
import { Section } from "@/components/ui/Section";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { enableNotifications } from "@/store/permissions/permissionThunks";
import { startTestAlarm } from "@/store/reminders/startTestAlarm";
import { toastShown } from "@/store/toast/toastSlice";

import { PermissionRow } from "./PermissionRow";

export function ReminderSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const alarmSound = useAppSelector((state) => state.settings.alarmSound);
  const { notificationStatus, hasExactAlarmAccess } = useAppSelector((state) => state.permissions);
  const areNotificationsAllowed = notificationStatus === "granted";

  function testAlarm(): void {
    if (areNotificationsAllowed && hasExactAlarmAccess) void dispatch(startTestAlarm());
    else dispatch(toastShown({ message: t("settings.testAlarmNeedsPermissions") }));
  }

  return (
    <Section title={t("settings.reminders")}>
      <ListGroup>
        <LinkRow
          icon={MusicalNoteIcon}
          label={t("settings.alarmSound")}
          value={t(`settings.sounds.${alarmSound}`)}
          onPress={() => router.navigate("/settings/alarm-sound")}
        />
        <PermissionRow
          icon={BellIcon}
          label={t("settings.notifications")}
          warning={t("settings.notificationsOff")}
          isGranted={areNotificationsAllowed}
          onFix={() => dispatch(enableNotifications())}
        />
        <PermissionRow
          icon={ClockIcon}
          label={t("settings.exactAlarms")}
          warning={t("settings.exactAlarmsOff")}
          isGranted={hasExactAlarmAccess}
          onFix={() => router.navigate("/exact-alarms")}
        />
        <LinkRow icon={PlayIcon} label={t("settings.testAlarm")} onPress={testAlarm} />
      </ListGroup>
    </Section>
  );
}
