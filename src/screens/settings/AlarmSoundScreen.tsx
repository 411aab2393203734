import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/Screen";
import { AppText } from "@/components/ui/AppText";
import { BellIcon, BoltIcon, DevicePhoneMobileIcon, type IconComponent, SunIcon } from "@/components/ui/icons";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { PageContent } from "@/components/ui/Page";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ALARM_SOUNDS, type AlarmSound } from "@/domain/settings/settings";
import { useAppActiveChange } from "@/hooks/useAppActiveChange";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";
import { settingsChanged } from "@/store/settings/settingsSlice";
import { colours } from "@/theme";

const SOUND_ICONS: Record<AlarmSound, IconComponent> = {
  chime: BellIcon,
  pulse: BoltIcon,
  sunrise: SunIcon,
  system: DevicePhoneMobileIcon,
};

export function AlarmSoundScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { alarmSounds } = useServices();
  const selectedSound = useAppSelector((state) => state.settings.alarmSound);

  useEffect(() => () => void alarmSounds.stopPreview(), [alarmSounds]);
  useAppActiveChange(() => alarmSounds.stopPreview());

  function selectSound(alarmSound: AlarmSound): void {
    dispatch(settingsChanged({ alarmSound }));
    void alarmSounds.startPreview(alarmSound);
  }

  return (
    <Screen header={<ScreenHeader title={t("settings.alarmSound")} />}>
      <PageContent>
        <ListGroup>
          {ALARM_SOUNDS.map((sound) => (
            <ListRow
              key={sound}
              icon={SOUND_ICONS[sound]}
              label={t(`settings.sounds.${sound}`)}
              description={t(`settings.soundDescriptions.${sound}`)}
              isChecked={sound === selectedSound}
              onPress={() => selectSound(sound)}
            />
          ))}
        </ListGroup>
        <AppText variant="caption" colour={colours.textSecondary} isCentred>
          {t("settings.alarmSoundHint")}
        </AppText>
      </PageContent>
    </Screen>
  );
}
