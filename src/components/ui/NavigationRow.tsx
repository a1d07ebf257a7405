import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";
import { Text } from "./Text";

type NavigationRowProps = Omit<ListRowProps, "trailing"> & { value?: string };

/** A row that opens a screen or a picker. `value` is the current choice. */
export function NavigationRow({ value, ...props }: NavigationRowProps): ReactElement {
  const trailing = (
    <>
      {value ? (
        <Text variant="label" color="ink" style={styles.value}>
          {value}
        </Text>
      ) : null}
      <Icon name="chevron-right" size={12} color="muted" />
    </>
  );
  return <ListRow {...props} trailing={trailing} />;
}

const styles = StyleSheet.create({
  value: { maxWidth: "42%", textAlign: "right" },
});
