import type { TextInputProps, TextStyle, ViewProps } from "react-native";

/** A native multiline input already grows with its text. */
export const AUTO_GROW_STYLE: TextStyle = {};

/** Makes the return key of a multiline input call `onSubmit`, and keeps the keyboard open. */
export function getSubmitKeyProps(onSubmit: () => void): TextInputProps {
  return { returnKeyType: "send", submitBehavior: "submit", onSubmitEditing: onSubmit };
}

/** Calls `onActivate` when a view is activated without a pointer, as by a screen reader. */
export function getAssistiveActivationProps(onActivate: () => void): ViewProps {
  return {
    onAccessibilityTap: onActivate,
    accessibilityActions: [{ name: "activate" }],
    onAccessibilityAction: onActivate,
  };
}

/** Only a browser starts in the input: on a phone, the on-screen keyboard would cover the thread. */
export const INITIAL_FOCUS_PROPS: TextInputProps = {};
