import type { RefObject } from "react";
import type { View } from "react-native";

/** A no-op on a phone, where focus and screen readers follow the layout instead of the tree. */
export function useReadingOrder(_viewRef: RefObject<View | null>, _order: number): void {}
