import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/src/theme/ThemeProvider";

import { ListRow, type ListRowProps } from "./ListRow";

type SwitchRowProps = Omit<ListRowProps, "trailing" | "onPress"> & {
  value: boolean;
  onValueChange: (value: boolean) => void;
};

/** The whole row is the switch, which gives a large target and one screen reader element. */
export function SwitchRow({ value, onValueChange, ...props }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const indicator = (
    <View
      style={[
        styles.track,
        value && styles.trackOn,
        { backgroundColor: value ? colors.fill : colors.outline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.onFill }]} />
    </View>
  );
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      trailing={indicator}
      onPress={() => onValueChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: 15 },
  trackOn: { alignItems: "flex-end" },
  thumb: { width: 24, height: 24, borderRadius: 12 },
});
