import type { Role, TextInputProps } from "react-native";

import type { KeyboardActivationProps } from "./keyboardActivation";

/** react-native-web handles Space only for a button, and Enter for every role except a link. */
const UNHANDLED_KEYS: Partial<Record<Role, string>> = {
  checkbox: " ",
  radio: " ",
  switch: " ",
  tab: " ",
  link: "Enter",
};

const INDEX_OFFSETS_BY_KEY: Partial<Record<string, number>> = {
  ArrowUp: -1,
  ArrowLeft: -1,
  ArrowDown: 1,
  ArrowRight: 1,
};

/** An arrow key moves the focus without selecting, because selecting closes most sheets. */
function findArrowTarget(control: HTMLElement, role: Role, key: string): HTMLElement | undefined {
  const offset = INDEX_OFFSETS_BY_KEY[key];
  const group = offset && control.closest("[role=radiogroup], [role=tablist]");
  if (!group) return undefined;
  const controls = [...group.querySelectorAll<HTMLElement>(`[role=${role}]`)];
  return controls.at((controls.indexOf(control) + offset) % controls.length);
}

export function getKeyboardActivationProps(role: Role): KeyboardActivationProps {
  return {
    onKeyDown: (event) => {
      const arrowTarget = findArrowTarget(event.currentTarget, role, event.key);
      if (!arrowTarget && event.key !== UNHANDLED_KEYS[role]) return;
      event.preventDefault();
      event.stopPropagation();
      if (arrowTarget) arrowTarget.focus();
      else if (!event.repeat) event.currentTarget.click();
    },
  };
}

/** react-native-web would move the focus to `<body>` on Enter. */
export const RETURN_KEY_PROPS: TextInputProps = { blurOnSubmit: false };
