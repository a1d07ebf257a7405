import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { ListRow } from "./ListRow";

export type MenuAction = {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

export function MenuRow({
  label,
  description,
  icon,
  isDestructive,
  isDisabled,
  onPress,
}: MenuAction): ReactElement {
  const enabledColor = isDestructive ? "bad" : "ink";
  return (
    <ListRow
      title={label}
      titleColor={isDestructive ? "bad" : "text"}
      subtitle={description}
      disabled={isDisabled}
      leading={
        <View style={styles.icon}>
          <Icon name={icon} size={18} color={isDisabled ? "muted" : enabledColor} />
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  icon: { width: 28, alignItems: "center" },
});
