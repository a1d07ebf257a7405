import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { ListRow, type ListRowProps } from "@/src/components/ui/ListRow";
import { Text } from "@/src/components/ui/Text";

type SettingRowProps = Pick<ListRowProps, "title" | "subtitle" | "onPress"> & { value?: string };

/** A row that shows a setting's value and opens its picker or screen. */
export function SettingRow({ value, ...props }: SettingRowProps): ReactElement {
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
