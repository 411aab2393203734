import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ColourPicker } from "@/components/notes/ColourPicker";
import { Screen } from "@/components/Screen";
import { ArrowDownTrayIcon, ArrowUpTrayIcon, InformationCircleIcon, ShieldCheckIcon } from "@/components/ui/icons";
import { LinkRow } from "@/components/ui/LinkRow";
import { ListGroup } from "@/components/ui/ListGroup";
import { PageContent } from "@/components/ui/Page";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Section } from "@/components/ui/Section";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { settingsChanged } from "@/store/settings/settingsSlice";
import { spacing } from "@/theme";

import { ReminderSettings } from "./ReminderSettings";
import { useAdPrivacyOptions } from "./useAdPrivacyOptions";

export function SettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const defaultColour = useAppSelector((state) => state.settings.defaultColour);
  const { isPrivacyOptionsRequired, showPrivacyOptions } = useAdPrivacyOptions();

  return (
    <Screen header={<ScreenHeader title={t("settings.title")} />}>
      <PageContent>
        <Section title={t("settings.defaultColour")}>
          <ListGroup>
            <View style={styles.colourPicker}>
              <ColourPicker
                selectedColour={defaultColour}
                onSelect={(colour) => dispatch(settingsChanged({ defaultColour: colour }))}
              />
            </View>
          </ListGroup>
        </Section>
        <ReminderSettings />
        <Section title={t("backup.section")}>
          <ListGroup>
            <LinkRow
              icon={ArrowUpTrayIcon}
              label={t("backup.export.title")}
              onPress={() => router.navigate("/settings/backup")}
            />
            <LinkRow
              icon={ArrowDownTrayIcon}
              label={t("backup.import.title")}
              description={t("backup.import.description")}
              onPress={() => router.navigate("/settings/import")}
            />
          </ListGroup>
        </Section>
        <ListGroup>
          {isPrivacyOptionsRequired && (
            <LinkRow icon={ShieldCheckIcon} label={t("settings.adPrivacyOptions")} onPress={showPrivacyOptions} />
          )}
          <LinkRow
            icon={InformationCircleIcon}
            label={t("settings.about.title")}
            onPress={() => router.navigate("/settings/about")}
          />
        </ListGroup>
      </PageContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  colourPicker: { padding: spacing.md },
});
