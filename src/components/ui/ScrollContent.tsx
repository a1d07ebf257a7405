import type { ReactElement, Ref } from "react";
import { StyleSheet, type ScrollViewProps } from "react-native";
import {
  KeyboardAwareScrollView,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN } from "@/src/theme/metrics";

/** Distance from the keyboard to the focused field: a `Footer` plus the field's error line. */
const FOCUSED_FIELD_OFFSET = 124;

export const CONTENT_GAP = 12;

export type ScrollContentProps = ScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> };

/** The scrolling body of a screen, with its margins. It keeps the focused field in view. */
export function ScrollContent({
  contentContainerStyle,
  ...props
}: ScrollContentProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      // `Screen` already shrinks by the keyboard's height, so this cancels the scroll view's inset.
      extraKeyboardSpace={-keyboardHeight}
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: SCREEN_MARGIN + bottom },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: CONTENT_GAP, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
});
