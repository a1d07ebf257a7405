import type { ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { getKeyboardActivationProps } from "./keyboardActivation";

export type TouchableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** A `Pressable` with the button role and pressed feedback. */
export function Touchable({ role = "button", style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      {...getKeyboardActivationProps(role)}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
