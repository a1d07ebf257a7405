import { useRef, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ColorName } from "@/src/theme/theme";
import { useTheme } from "@/src/theme/ThemeProvider";

import { Column } from "./Column";
import { useFocusRecovery } from "./useFocusRecovery";

type ScreenProps = PropsWithChildren<{ background?: ColorName }>;

/**
 * The frame of every screen: it shrinks above the keyboard and keeps the side insets.
 * `Header` and `TabHeader` keep the top inset; `Footer` and `ScrollContent` the bottom one.
 */
export function Screen({ background = "canvas", children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const { left, right } = useSafeAreaInsets();
  const screenRef = useRef<View>(null);
  useFocusRecovery(screenRef);
  return (
    <View
      ref={screenRef}
      role="main"
      style={[
        styles.fill,
        { backgroundColor: colors[background], paddingLeft: left, paddingRight: right },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Column>{children}</Column>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
