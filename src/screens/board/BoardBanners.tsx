import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { BellSlashIcon } from "@/components/ui/icons";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { enableNotifications } from "@/store/permissions/permissionThunks";
import { selectActiveReminders } from "@/store/reminders/reminderSelectors";
import { recoveryNoticeDismissed } from "@/store/storage/storageSlice";

export function NotificationsBlockedBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const areNotificationsBlocked = useAppSelector((state) => state.permissions.notificationStatus !== "granted");
  const hasActiveReminder = useAppSelector((state) => selectActiveReminders(state).length > 0);
  if (!areNotificationsBlocked || !hasActiveReminder) return null;

  const action = { label: t("common.fix"), onPress: () => dispatch(enableNotifications()) };
  return <Banner hasMargin icon={BellSlashIcon} message={t("board.notificationsBlocked")} action={action} />;
}

export function RecoveryBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const recoveredNames = useAppSelector((state) => state.storage.recoveredNames);
  if (recoveredNames.length === 0) return null;

  const documents = recoveredNames.map((name) => t(`errors.documents.${name}`)).join(", ");
  const action = { label: t("common.ok"), onPress: () => dispatch(recoveryNoticeDismissed()) };
  return <Banner hasMargin message={t("errors.recovered", { documents })} action={action} />;
}
