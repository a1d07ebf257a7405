import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { CARD_RADIUS } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";

import { Card } from "./Card";
import { Divider } from "./Divider";

const DIVIDER_INSET = 16;

type RowGroupProps = Omit<ViewProps, "style"> & {
  /** Set on a card-coloured surface, such as a sheet, where the group has no edge of its own. */
  isOutlined?: boolean;
};

/** A card of rows with dividers between them. */
export function RowGroup({ isOutlined, children, ...props }: RowGroupProps): ReactElement {
  const { colors } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card
      {...props}
      style={[styles.group, { borderColor: colors.line }, isOutlined && styles.outlined]}
    >
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={DIVIDER_INSET} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

type RowGroupItemProps = PropsWithChildren<{ index: number; rowCount: number }>;

/** Draws one row of a virtualized list, so that the list looks like a `RowGroup`. */
export function RowGroupItem({ index, rowCount, children }: RowGroupItemProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.card },
        index === 0 && styles.firstItem,
        index === rowCount - 1 && styles.lastItem,
      ]}
    >
      {index > 0 && <Divider inset={DIVIDER_INSET} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0 },
  outlined: { borderWidth: 1 },
  item: { overflow: "hidden" },
  firstItem: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  lastItem: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
});
