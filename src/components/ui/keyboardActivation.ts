import type { KeyboardEvent } from "react";
import type { Role } from "react-native";

export type KeyboardActivationProps = { onKeyDown?: (event: KeyboardEvent<HTMLElement>) => void };

/** iOS and Android activate a focused control themselves, whatever its role. */
export function getKeyboardActivationProps(_role: Role): KeyboardActivationProps {
  return {};
}
