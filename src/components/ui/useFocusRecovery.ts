import type { RefObject } from "react";
import type { View } from "react-native";

/** A no-op on a phone, where the system moves the focus off a view that disappears. */
export function useFocusRecovery(_screenRef: RefObject<View | null>): void {}
