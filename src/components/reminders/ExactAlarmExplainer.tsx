import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { HaloIcon } from "@/components/ui/HaloIcon";
import { ClockIcon } from "@/components/ui/icons";
import { MessageView } from "@/components/ui/MessageView";
import { ActionHint, Page, PageActions } from "@/components/ui/Page";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAppActiveChange } from "@/hooks/useAppActiveChange";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { openExactAlarmSettings } from "@/store/permissions/permissionThunks";

interface ExactAlarmExplainerProps {
  onBack: () => void;
  /** Called before the system settings page opens. */
  onOpenSettings?: () => void;
  /** Called for "Not now", and when access is granted. */
  onFinish: () => void;
}

export function ExactAlarmExplainer({ onBack, onOpenSettings, onFinish }: ExactAlarmExplainerProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasAccess = useAppSelector((state) => state.permissions.hasExactAlarmAccess);
  const [hasReturned, setHasReturned] = useState(false);
  const handleAccessGranted = useEffectEvent(onFinish);

  useAppActiveChange(setHasReturned);
  useEffect(() => {
    if (hasAccess) handleAccessGranted();
  }, [hasAccess]);

  function openSettings(): void {
    onOpenSettings?.();
    void dispatch(openExactAlarmSettings());
  }

  return (
    <Page>
      <ScreenHeader onNavigate={onBack} />
      <MessageView
        illustration={<HaloIcon icon={ClockIcon} />}
        title={t("reminders.explainer.title")}
        message={t("reminders.explainer.message")}
      />
      <PageActions>
        {hasReturned && !hasAccess && <Banner message={t("reminders.explainer.stillDenied")} />}
        <ActionHint text={t("reminders.explainer.consequence")} />
        <Button label={t("common.openSettings")} onPress={openSettings} />
        <Button variant="secondary" label={t("common.notNow")} onPress={onFinish} />
      </PageActions>
    </Page>
  );
}
