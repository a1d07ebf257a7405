import { useEffect, type RefObject } from "react";
import type { View } from "react-native";

/** Moves a keyboard user's focus to `target`, and back on unmount. No-op after a pointer press. */
export function useFocusOnMount(target: RefObject<View | null>): void {
  useEffect(() => {
    const previousElement = document.querySelector<HTMLElement>("button:focus-visible");
    if (!previousElement) return;
    target.current?.focus();
    return () => previousElement.focus({ preventScroll: true });
  }, [target]);
}
