import { useNavigation } from "@react-navigation/native";
import { useEffectEvent, useLayoutEffect } from "react";

import type { KeyboardShortcuts } from "./useKeyboardShortcuts";

function isHandledByTarget({ target, key }: KeyboardEvent): boolean {
  if (!(target instanceof Element)) return false;
  if (target.closest("input, textarea, [role=slider], [aria-modal=true]")) return true;
  return (key === "Enter" || key === " ") && target.closest("button, [role=button]") !== null;
}

export function useKeyboardShortcuts(shortcuts: KeyboardShortcuts): void {
  const navigation = useNavigation();

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const shortcut = shortcuts[event.key];
    const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
    if (!shortcut || hasModifier || !navigation.isFocused() || isHandledByTarget(event)) return;
    event.preventDefault();
    // Auto-repeat would otherwise answer one review card after another.
    if (!event.repeat) shortcut();
  });

  // A layout effect, so that a key pressed as soon as the control is on screen is not lost.
  useLayoutEffect(() => {
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    document.addEventListener("keydown", listener);
    return () => document.removeEventListener("keydown", listener);
  }, []);
}
