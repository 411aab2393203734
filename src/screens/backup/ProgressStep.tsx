import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { HaloIcon } from "@/components/ui/HaloIcon";
import type { IconComponent } from "@/components/ui/icons";
import { MessageView } from "@/components/ui/MessageView";
import { PageActions } from "@/components/ui/Page";
import { ProgressBar } from "@/components/ui/ProgressBar";
import type { TaskProgress } from "@/store/backup/task";
import { colours, sizes, spacing } from "@/theme";

interface ProgressStepProps {
  icon: IconComponent;
  progress: TaskProgress;
  onCancel: () => void;
}

export function ProgressStep({ icon, progress: { stage, fraction }, onCancel }: ProgressStepProps) {
  const { t } = useTranslation();
  const isCommitting = stage === "committing";
  return (
    <>
      <MessageView
        illustration={<HaloIcon icon={icon} isPulsing />}
        title={t(`backup.stages.${stage}`)}
        message={t(isCommitting ? "backup.committingMessage" : "backup.progressMessage")}
      >
        <View style={styles.indicator}>
          {fraction === undefined ? (
            <ActivityIndicator color={colours.link} aria-label={t(`backup.stages.${stage}`)} />
          ) : (
            <>
              <ProgressBar value={fraction} maxValue={1} colour={colours.link} trackColour={colours.controlBorder} />
              <AppText variant="label" colour={colours.textSecondary} style={styles.percentage}>
                {t("backup.percentage", { fraction })}
              </AppText>
            </>
          )}
        </View>
      </MessageView>
      <PageActions>
        <Button variant="secondary" label={t("common.cancel")} isDisabled={isCommitting} onPress={onCancel} />
      </PageActions>
    </>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: "100%",
    maxWidth: 280,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  percentage: { minWidth: 36, textAlign: "right", fontVariant: ["tabular-nums"] },
});
