import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";

import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { applyToastUndo } from "@/store/toast/toastThunks";
import { colours, motion, radii, sizes, spacing, surfaces } from "@/theme";

import { AppText } from "./ui/AppText";
import { TextButton } from "./ui/TextButton";

/** Shows the current toast at the bottom of its parent. `followsKeyboard` is for a parent that the keyboard covers. */
export function Toast({ followsKeyboard }: { followsKeyboard: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toast.current);
  if (!toast) return null;

  return (
    <KeyboardStickyView enabled={followsKeyboard} style={[styles.container, !toast.undoAction && styles.nonInteractive]}>
      <Animated.View entering={FadeInDown.duration(motion.medium.duration)} style={[styles.toast, surfaces.raised]}>
        <AppText role="alert" aria-live="polite" variant="card" numberOfLines={4} style={styles.message}>
          {toast.message}
        </AppText>
        {toast.undoAction && <TextButton label={t("toasts.undo")} onPress={() => dispatch(applyToastUndo())} />}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", left: spacing.md, right: spacing.md, bottom: 0, alignItems: "center" },
  nonInteractive: { pointerEvents: "none" },
  toast: {
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colours.controlBorder,
    backgroundColor: colours.surfaceRaised,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
