import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/**
 * Announces each new `message` on a phone. `aria-live` serves only the web: iOS has no live regions,
 * and on Android `Text` ignores the prop while a flattened `View` loses its children.
 */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
