import { type ReactNode, useEffect } from "react";
import { Keyboard, Modal, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

interface OverlayWindowProps {
  /** Called for Android Back. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** An edge-to-edge window above the current screen. Opening it closes the keyboard. */
export function OverlayWindow({ onRequestClose, children }: OverlayWindowProps) {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={() => onRequestClose()}>
      <GestureHandlerRootView style={styles.window}>{children}</GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, justifyContent: "flex-end" },
});
