import { useEffect, type RefObject } from "react";
import { AccessibilityInfo, type View } from "react-native";

/** Moves the screen reader to `target`. A sheet that is not modal does not get the focus by itself. */
export function useFocusOnMount(target: RefObject<View | null>): void {
  useEffect(() => {
    if (target.current) AccessibilityInfo.sendAccessibilityEvent(target.current, "focus");
  }, [target]);
}
