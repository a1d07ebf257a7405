import { useImperativeHandle, useRef, type ReactElement, type Ref } from "react";
import { View, type ViewProps } from "react-native";

import { useReadingOrder } from "./useReadingOrder";

/** Keeps every inverted cell after the list's footer, which is drawn on top and has order 0. */
const MAX_ORDER = 1_000_000;

type CellProps = ViewProps & { index: number; ref?: Ref<View | null> };

/** A `CellRendererComponent` for `FlashList`, whose DOM order is the order of recycling. */
export function RecycledCell({ index, ref, ...props }: CellProps): ReactElement {
  const viewRef = useRef<View>(null);
  useImperativeHandle<View | null, View | null>(ref, () => viewRef.current, []);
  useReadingOrder(viewRef, index);
  return <View {...props} ref={viewRef} />;
}

/** A `CellRendererComponent` for an inverted `FlatList`, whose DOM order is bottom to top. */
export function InvertedCell({ index, ...props }: CellProps): ReactElement {
  return <RecycledCell {...props} index={MAX_ORDER - index} />;
}
