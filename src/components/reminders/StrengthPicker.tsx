import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Section } from "@/components/ui/Section";
import { REMINDER_STRENGTHS, type ReminderStrength } from "@/domain/reminders/reminder";
import { colours, getControlSurface, radii, spacing } from "@/theme";

import { STRENGTH_ICONS } from "./strengthIcons";

interface StrengthPickerProps {
  selectedStrength: ReminderStrength;
  onSelect: (strength: ReminderStrength) => void;
}

export function StrengthPicker({ selectedStrength, onSelect }: StrengthPickerProps) {
  const { t } = useTranslation();
  return (
    <Section title={t("reminders.strength")}>
      <View style={styles.options}>
        {REMINDER_STRENGTHS.map((strength) => {
          const Icon = STRENGTH_ICONS[strength];
          const isSelected = strength === selectedStrength;
          return (
            <Pressable
              key={strength}
              role="radio"
              aria-label={t(`reminders.strengths.${strength}`)}
              accessibilityHint={t(`reminders.strengthDescriptions.${strength}`)}
              aria-checked={isSelected}
              onPress={() => onSelect(strength)}
              style={({ pressed }) => [styles.option, getControlSurface(false, pressed), isSelected && styles.selectedOption]}
            >
              <View style={styles.titleRow}>
                <Icon size={20} color={colours.textPrimary} />
                <AppText variant="strong">{t(`reminders.strengths.${strength}`)}</AppText>
              </View>
              <AppText variant="caption" colour={colours.textSecondary}>
                {t(`reminders.strengthDescriptions.${strength}`)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  option: { flexGrow: 1, minWidth: "46%", gap: 2, padding: spacing.md, borderRadius: radii.card },
  selectedOption: { borderColor: colours.link, backgroundColor: colours.selectedFill },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
