import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE } from "@/src/theme/metrics";
import type { ColorName } from "@/src/theme/theme";
import { useTheme } from "@/src/theme/ThemeProvider";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANT_COLORS = {
  plain: { background: "card", label: "text", icon: "ink" },
  tinted: { background: "tint", label: "ink", icon: "ink" },
  selected: { background: "text", label: "card", icon: "card" },
} satisfies Record<string, Record<string, ColorName>>;

type ChipProps = Omit<TouchableProps, "children"> & {
  label: string;
  lang?: string;
  variant?: "plain" | "tinted";
  icon?: IconName;
  trailingIcon?: IconName;
  /** For a chip with the role `tab`, `radio` or `checkbox`. */
  isSelected?: boolean;
};

export function Chip({
  label,
  lang,
  variant = "plain",
  icon,
  trailingIcon,
  isSelected,
  style,
  ...props
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const chipColors = VARIANT_COLORS[isSelected ? "selected" : variant];
  const selectionState =
    props.role === "tab" ? { "aria-selected": isSelected } : { "aria-checked": isSelected };

  return (
    <Touchable
      {...selectionState}
      {...props}
      style={[styles.touchTarget, props.disabled && styles.disabled, style]}
    >
      <View style={[styles.pill, { backgroundColor: colors[chipColors.background] }]}>
        {icon ? <Icon name={icon} size={13} color={chipColors.icon} /> : null}
        <Text
          variant="captionStrong"
          color={chipColors.label}
          lang={lang}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon ? <Icon name={trailingIcon} size={11} color={chipColors.label} /> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    justifyContent: "center",
  },
  pill: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: 999,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
