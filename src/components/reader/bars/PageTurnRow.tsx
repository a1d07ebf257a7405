import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { formatPageLabel, type Side } from "@/core/reader/position";
import { IconButton } from "@/src/components/ui/IconButton";
import { Text } from "@/src/components/ui/Text";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";

type PageTurnRowProps = PropsWithChildren<{
  pageNumber: number;
  pageCount: number;
  nextPageSide: Side;
  onTurn: (side: Side) => void;
}>;

/** The last row of a screen: two arrows around the page number, with `children` beside it. */
export function PageTurnRow({
  pageNumber,
  pageCount,
  nextPageSide,
  onTurn,
  children,
}: PageTurnRowProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const pageLabel = formatPageLabel(pageNumber, pageCount);
  useAnnouncement(pageLabel);

  const renderButton = (side: Side): ReactElement => (
    <IconButton
      icon={`angle-${side}`}
      label={side === nextPageSide ? "Next page" : "Previous page"}
      color="muted"
      disabled={pageNumber === (side === nextPageSide ? pageCount : 1)}
      onPress={() => onTurn(side)}
    />
  );

  return (
    <View style={[styles.row, { paddingBottom: Math.max(bottom, 8) }]}>
      {renderButton("left")}
      <View style={styles.labels}>
        <Text variant="caption" color="muted" aria-live="polite">
          {pageLabel}
        </Text>
        {children}
      </View>
      {renderButton("right")}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingHorizontal: 8 },
  labels: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 12,
  },
});
