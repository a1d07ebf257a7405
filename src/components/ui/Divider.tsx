import type { ReactElement } from "react";
import { View } from "react-native";

import { useTheme } from "@/src/theme/ThemeProvider";

export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        height: 1,
        alignSelf: "stretch",
        marginHorizontal: inset,
        backgroundColor: colors.line,
      }}
    />
  );
}
