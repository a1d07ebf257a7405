import type { KeyboardEvent } from "react";
import type { Role, TextInputProps } from "react-native";

export type KeyboardActivationProps = { onKeyDown?: (event: KeyboardEvent<HTMLElement>) => void };

/** iOS and Android activate a focused control themselves, whatever its role. */
export function getKeyboardActivationProps(_role: Role): KeyboardActivationProps {
  return {};
}

/** On a phone, the return key dismisses the on-screen keyboard by blurring the field. */
export const RETURN_KEY_PROPS: TextInputProps = {};
