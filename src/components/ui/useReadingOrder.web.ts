import { useLayoutEffect, type RefObject } from "react";
import type { View } from "react-native";

/** Sorts a view among its siblings for Tab and screen readers. The default `order` is 0. */
export function useReadingOrder(viewRef: RefObject<View | null>, order: number): void {
  useLayoutEffect(() => {
    const element = viewRef.current as HTMLElement | null;
    element?.style.setProperty("reading-order", String(order));
    element?.parentElement?.style.setProperty("reading-flow", "source-order");
  }, [viewRef, order]);
}
