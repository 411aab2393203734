import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Chip } from "@/components/ui/Chip";
import { CheckCircleIcon, type IconComponent } from "@/components/ui/icons";
import { ListRow } from "@/components/ui/ListRow";
import { colours, spacing } from "@/theme";

interface PermissionRowProps {
  icon: IconComponent;
  label: string;
  /** Shown while the permission is missing. */
  warning: string;
  isGranted: boolean;
  onFix: () => void;
}

export function PermissionRow({ icon, label, warning, isGranted, onFix }: PermissionRowProps) {
  const { t } = useTranslation();
  if (!isGranted) {
    return (
      <ListRow icon={icon} label={label} description={warning} descriptionColour={colours.warning}>
        <Chip
          isSelected
          label={t("common.fix")}
          accessibleName={t("settings.fixPermission", { permission: label })}
          onPress={onFix}
        />
      </ListRow>
    );
  }
  return (
    <ListRow icon={icon} label={label}>
      <View style={styles.status}>
        <CheckCircleIcon size={18} color={colours.success} />
        <AppText variant="card" colour={colours.success} maxFontSizeMultiplier={1.2}>
          {t("settings.allowed")}
        </AppText>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
