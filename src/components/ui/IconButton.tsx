import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { CARD_RADIUS, MIN_TOUCH_SIZE } from "@/src/theme/metrics";
import type { ColorName } from "@/src/theme/theme";
import { useTheme } from "@/src/theme/ThemeProvider";

import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

export type IconButtonProps = Omit<TouchableProps, "children"> & {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  isTinted?: boolean;
  isOutlined?: boolean;
};

export function IconButton({
  icon,
  label,
  color,
  isTinted,
  isOutlined,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[
        styles.button,
        isTinted && { backgroundColor: colors.tint },
        props.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={18} color={color} isOutlined={isOutlined} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CARD_RADIUS,
  },
  disabled: { opacity: 0.35 },
});
