import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { colours, radii, spacing, surfaces } from "@/theme";

const STEPS = ["hold", "drag", "choose"] as const;

/** Explains how to add the widget on a launcher that does not support pin requests. */
export function ManualPinSheet({ onClosed }: { onClosed: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("widgets.manualPin.title")} onClosed={onClosed}>
      {(closeSheet) => (
        <>
          <AppText variant="body" colour={colours.textSecondary}>
            {t("widgets.manualPin.message")}
          </AppText>
          {STEPS.map((step, index) => (
            <View key={step} style={styles.step}>
              <View style={[styles.stepNumber, surfaces.outlined]}>
                <AppText variant="label" colour={colours.link}>
                  {index + 1}
                </AppText>
              </View>
              <AppText variant="body" style={styles.stepText}>
                {t(`widgets.manualPin.steps.${step}`)}
              </AppText>
            </View>
          ))}
          <Button label={t("widgets.manualPin.confirm")} onPress={closeSheet} style={styles.confirmButton} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  stepNumber: { minWidth: 32, minHeight: 32, alignItems: "center", justifyContent: "center", borderRadius: radii.round },
  stepText: { flex: 1 },
  confirmButton: { marginTop: spacing.sm },
});
