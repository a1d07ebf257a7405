import { useWindowDimensions } from "react-native";

const SHORT_WINDOW_HEIGHT = 680;

/** True on a small phone or in landscape, where illustrations must leave room for the controls. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
