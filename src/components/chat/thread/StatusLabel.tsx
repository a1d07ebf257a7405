import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import type { ColorName } from "@/src/theme/theme";

type StatusLabelProps = { icon: IconName; label: string; color?: ColorName };

export function StatusLabel({ icon, label, color = "muted" }: StatusLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={13} color={color} />
      <Text variant="captionStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  label: { flexShrink: 1 },
});
