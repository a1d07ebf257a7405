function focusElement(element: HTMLElement | null): void {
  element?.focus();
}

/** For text that replaces a form: it takes over the focus, which also has it read aloud. */
export const AUTO_FOCUS_PROPS = { ref: focusElement, tabIndex: -1 };
