import type { KeyboardEvent, MouseEvent } from "react";

export const AUTO_GROW_STYLE = { fieldSizing: "content" };

export function getSubmitKeyProps(onSubmit: () => void): object {
  return {
    rows: 1,
    enterKeyHint: "send",
    onKeyPress: (event: KeyboardEvent) => {
      // During IME composition, Enter confirms the candidate.
      if (event.key !== "Enter" || event.shiftKey || event.nativeEvent.isComposing) return;
      event.preventDefault();
      onSubmit();
    },
  };
}

export function getAssistiveActivationProps(onActivate: () => void): object {
  return {
    onClick: (event: MouseEvent) => {
      // `detail` counts pointer presses, so it is 0 for the keyboard and screen readers.
      if (event.detail === 0) onActivate();
    },
  };
}

/** Read by `useFocusRecovery`, so that a keyboard user does not tab through the thread first. */
export const INITIAL_FOCUS_PROPS = { dataSet: { initialFocus: true } };
