import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { colours, motion, radii, sizes, spacing } from "@/theme";

import { AppText } from "./AppText";
import { OverlayWindow } from "./OverlayWindow";

const CLOSE_DRAG_DISTANCE = 96;
const CLOSE_DRAG_VELOCITY = 800;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called after the exit animation. The parent then unmounts the sheet. */
  onClosed: () => void;
  children: (closeSheet: () => void) => ReactNode;
  /** Stays visible below `children` when they scroll. */
  renderFooter?: (closeSheet: () => void) => ReactNode;
}

/** A bottom sheet that slides up when mounted, and closes on a drag, a backdrop press or Android Back. */
export function Sheet({ title, subtitle, onClosed, children, renderFooter }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isClosing, setIsClosing] = useState(false);
  const sheetHeight = useSharedValue(useWindowDimensions().height);
  const openFraction = useSharedValue(0);
  const dragDistance = useSharedValue(0);
  const closeSheet = () => setIsClosing(true);
  const handleClosed = useEffectEvent(onClosed);

  useEffect(() => {
    openFraction.set(isClosing ? withTiming(0, motion.medium) : withTiming(1, motion.long));
    if (!isClosing) return;
    const timeoutId = setTimeout(() => handleClosed(), motion.medium.duration);
    return () => clearTimeout(timeoutId);
  }, [isClosing, openFraction]);

  const dragGesture = usePanGesture({
    onUpdate: ({ translationY }) => {
      dragDistance.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      if (translationY > CLOSE_DRAG_DISTANCE || velocityY > CLOSE_DRAG_VELOCITY) scheduleOnRN(setIsClosing, true);
      else dragDistance.set(withTiming(0, motion.short));
    },
  });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * sheetHeight.get() + dragDistance.get() }],
  }));

  return (
    <OverlayWindow onRequestClose={closeSheet}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable role="button" aria-label={t("common.close")} onPress={closeSheet} style={styles.backdrop} />
      </Animated.View>
      <Animated.View
        onLayout={(event) => sheetHeight.set(event.nativeEvent.layout.height)}
        style={[
          styles.sheet,
          { marginTop: insets.top + spacing.xl, paddingBottom: insets.bottom },
          isClosing && styles.closing,
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <AppText role="heading" variant="sheetTitle" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" colour={colours.textSecondary} numberOfLines={1}>
                {subtitle}
              </AppText>
            ) : null}
          </View>
        </GestureDetector>
        <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
          {children(closeSheet)}
        </ScrollView>
        {renderFooter && <View style={[styles.content, styles.footer]}>{renderFooter(closeSheet)}</View>}
      </Animated.View>
    </OverlayWindow>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colours.backdrop },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colours.surface,
    boxShadow: `0 -1px 0 ${colours.controlBorder}`,
  },
  closing: { pointerEvents: "none" },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  handle: {
    width: 40,
    height: 4,
    alignSelf: "center",
    marginTop: 10,
    marginBottom: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colours.sheetHandle,
  },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colours.divider },
});
