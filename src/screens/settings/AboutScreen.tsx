import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import { Screen } from "@/components/Screen";
import { AppText } from "@/components/ui/AppText";
import { ArrowUpTrayIcon, DevicePhoneMobileIcon, GlobeAltIcon } from "@/components/ui/icons";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { PageContent } from "@/components/ui/Page";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Section } from "@/components/ui/Section";
import { useServices } from "@/hooks/useServices";
import { colours, radii, spacing } from "@/theme";

const PRIVACY_TOPICS = [
  { name: "content", icon: DevicePhoneMobileIcon },
  { name: "backups", icon: ArrowUpTrayIcon },
  { name: "ad", icon: GlobeAltIcon },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  return (
    <Screen header={<ScreenHeader title={t("settings.about.title")} />}>
      <PageContent>
        <View style={styles.identity}>
          <Image source={require("~/assets/icon.png")} resizeMethod="resize" style={styles.icon} />
          <AppText variant="noteTitle">{t("settings.about.appName")}</AppText>
          <AppText variant="caption" colour={colours.textMuted}>
            {t("settings.about.version", { version: appVersion })}
          </AppText>
          <AppText variant="body" colour={colours.textSecondary} isCentred style={styles.tagline}>
            {t("settings.about.tagline")}
          </AppText>
        </View>
        <Section title={t("settings.about.privacy")}>
          <ListGroup>
            {PRIVACY_TOPICS.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                label={t(`settings.about.${name}.title`)}
                description={t(`settings.about.${name}.description`)}
              />
            ))}
          </ListGroup>
        </Section>
      </PageContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.lg },
  icon: {
    width: 96,
    height: 96,
    marginBottom: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colours.controlBorder,
  },
  tagline: { maxWidth: 310, marginTop: spacing.sm },
});
