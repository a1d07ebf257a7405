import type { Role } from "react-native";

import type { KeyboardActivationProps } from "./keyboardActivation";

/** react-native-web handles Space only for a button, and Enter for every role except a link. */
const UNHANDLED_KEYS: Partial<Record<Role, string>> = {
  checkbox: " ",
  radio: " ",
  switch: " ",
  tab: " ",
  link: "Enter",
};

export function getKeyboardActivationProps(role: Role): KeyboardActivationProps {
  return {
    onKeyDown: (event) => {
      if (event.key !== UNHANDLED_KEYS[role]) return;
      event.preventDefault();
      event.stopPropagation();
      if (!event.repeat) event.currentTarget.click();
    },
  };
}
