import { StyleSheet, Text, type TextProps } from "react-native";

import { colours, type TextVariant, typography } from "@/theme";

interface AppTextProps extends TextProps {
  variant: TextVariant;
  colour?: string;
  isCentred?: boolean;
}

export function AppText({ variant, colour = colours.textPrimary, isCentred = false, style, ...textProps }: AppTextProps) {
  return <Text {...textProps} style={[typography[variant], { color: colour }, isCentred && styles.centred, style]} />;
}

const styles = StyleSheet.create({
  centred: { textAlign: "center" },
});
