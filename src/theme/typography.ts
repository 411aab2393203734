import { StyleSheet } from "react-native";

export const fonts = {
  regular: "Geist_400Regular",
  medium: "Geist_500Medium",
  semiBold: "Geist_600SemiBold",
  bold: "Geist_700Bold",
};

export const typography = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: 60, lineHeight: 72, letterSpacing: -1.5 },
  screenTitle: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  noteTitle: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  sheetTitle: { fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  capture: { fontFamily: fonts.regular, fontSize: 20, lineHeight: 28 },
  header: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  editor: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  card: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  chip: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  action: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
});

export type TextVariant = keyof typeof typography;
