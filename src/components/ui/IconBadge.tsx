import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/src/theme/ThemeProvider";

import { Icon, type IconName } from "./Icon";

type IconBadgeProps = { icon: IconName; size?: number };

/** An icon on a tinted tile, which leads a row or a card. */
export function IconBadge({ icon, size = 44 }: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor: colors.tint },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.39)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center" },
});
