import FontAwesome5 from "@expo/vector-icons/FontAwesome5";
import type { ReactElement } from "react";

import type { ColorName } from "@/src/theme/theme";
import { useTheme } from "@/src/theme/ThemeProvider";

/** A FontAwesome 5 glyph name. */
export type IconName = string;

type IconProps = { name: IconName; size?: number; color?: ColorName; isOutlined?: boolean };

/** Decorative: the control or text around an icon carries its meaning. */
export function Icon({
  name,
  size = 16,
  color = "ink",
  isOutlined = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <FontAwesome5 name={name} size={size} color={colors[color]} solid={!isOutlined} aria-hidden />
  );
}
