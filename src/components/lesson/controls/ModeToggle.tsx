import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable, type TouchableProps } from "@/src/components/ui/Touchable";
import { MIN_TOUCH_SIZE } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";

/** Five controls share the row, so their labels cannot grow without limit. */
const MAX_LABEL_SCALE = 1.3;

type ModeToggleProps = Pick<TouchableProps, "onPress" | "disabled" | "aria-label"> & {
  icon: IconName;
  label: string;
  isOn: boolean;
};

export function ModeToggle({ icon, label, isOn, ...props }: ModeToggleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      {...props}
      role="switch"
      aria-checked={isOn}
      style={[styles.toggle, props.disabled && styles.disabled]}
    >
      <View style={[styles.indicator, isOn && { backgroundColor: colors.fill }]}>
        <Icon name={icon} color={isOn ? "onFill" : "muted"} />
      </View>
      <Text
        variant="captionStrong"
        color={isOn ? "ink" : "muted"}
        isCentered
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { width: 72, minHeight: MIN_TOUCH_SIZE, alignItems: "center", gap: 2 },
  indicator: {
    width: 48,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 14,
  },
  label: { fontSize: 12, lineHeight: 16 },
  disabled: { opacity: 0.45 },
});
