import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { BUTTON_HEIGHT, CARD_RADIUS, MIN_TOUCH_SIZE } from "@/src/theme/metrics";
import type { ColorName } from "@/src/theme/theme";
import { useTheme } from "@/src/theme/ThemeProvider";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

type ButtonColors = { background?: ColorName; foreground: ColorName };

const VARIANT_COLORS = {
  primary: { background: "fill", foreground: "onFill" },
  secondary: { background: "tint", foreground: "ink" },
  /** For use on a surface filled with the accent colour. */
  inverse: { background: "onFill", foreground: "fill" },
  destructive: { background: "badTint", foreground: "bad" },
  text: { foreground: "ink" },
} satisfies Record<string, ButtonColors>;

type ButtonProps = Omit<TouchableProps, "children"> & {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
};

function getDisabledColors({ background }: ButtonColors): ButtonColors {
  return { background: background && "line", foreground: "muted" };
}

export function Button({
  label,
  variant = "primary",
  icon,
  isCompact,
  isLoading,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const enabledColors: ButtonColors = VARIANT_COLORS[variant];
  const { background, foreground } = disabled ? getDisabledColors(enabledColors) : enabledColors;

  return (
    <Touchable
      {...props}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        background ? { backgroundColor: colors[background] } : styles.textOnly,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isLoading ? <Icon name={icon} color={foreground} /> : null}
      <Text variant="label" color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: CARD_RADIUS,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  textOnly: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
