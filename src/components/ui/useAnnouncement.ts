import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Announces each new `message` on iOS, which ignores the `aria-live` that other platforms use. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
