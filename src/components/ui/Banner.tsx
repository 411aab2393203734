import { StyleSheet, View } from "react-native";

import { colours, radii, spacing } from "@/theme";

import { AppText } from "./AppText";
import { ExclamationTriangleIcon, type IconComponent } from "./icons";
import { TextButton } from "./TextButton";

interface BannerProps {
  message: string;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
  /** Adds the screen margin, for a banner outside a padded container. */
  hasMargin?: boolean;
}

export function Banner({ message, icon: Icon = ExclamationTriangleIcon, action, hasMargin = false }: BannerProps) {
  return (
    <View aria-live="polite" style={[styles.banner, hasMargin && styles.margin]}>
      <Icon size={20} color={colours.warning} />
      <AppText role="alert" variant="caption" colour={colours.warning} style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} colour={colours.warning} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colours.warningBorder,
    backgroundColor: colours.warningFill,
  },
  margin: { marginHorizontal: spacing.lg, marginVertical: 6 },
  message: { flex: 1, paddingVertical: spacing.md },
});
