import type { PropsWithChildren, ReactElement } from "react";
import { Modal, Pressable, StyleSheet, type ViewStyle } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MIN_TOUCH_SIZE } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";

import { Column } from "./Column";
import { ToastOutlet } from "./Toast";

type ModalOverlayProps = PropsWithChildren<{
  label: string;
  justifyContent: ViewStyle["justifyContent"];
  hasScrim?: boolean;
  /** Called for a press outside the content, Android's back button, Escape and VoiceOver's scrub. */
  onClose: () => void;
}>;

export function ModalOverlay({
  label,
  justifyContent,
  hasScrim = true,
  onClose,
  children,
}: ModalOverlayProps): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* A modal is a separate native window, so it needs its own gesture root and toast. */}
      <GestureHandlerRootView style={[styles.fill, hasScrim && { backgroundColor: colors.scrim }]}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <KeyboardAvoidingView behavior="padding" style={[styles.fill, styles.passThrough]}>
          <Column
            onAccessibilityEscape={onClose}
            style={{ justifyContent, paddingTop: top + MIN_TOUCH_SIZE }}
          >
            {children}
          </Column>
        </KeyboardAvoidingView>
        <ToastOutlet />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  passThrough: { pointerEvents: "box-none" },
  backdrop: { cursor: "auto", outlineOffset: -4 },
});
