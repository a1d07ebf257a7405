import type { ReactElement } from "react";
import { View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { BOXES } from "@/core/scheduling/leitner";
import type { ColorName } from "@/src/theme/theme";
import { useTheme } from "@/src/theme/ThemeProvider";

const PETAL_PATH = "M0-8C-9-16-19-27-17-38C-15-48-5-49 0-43C5-49 15-48 17-38C19-27 9-16 0-8Z";

type PetalsProps = { filledCount: number; size: number; color?: ColorName };

/** The verbena flower, with one filled petal per Leitner box. Decorative: pair it with text. */
export function Petals({ filledCount, size, color = "graphic" }: PetalsProps): ReactElement {
  const { colors } = useTheme();
  const emptyColor = color === "onFill" ? colors.lineOnFill : colors.line;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        {BOXES.map((box) => (
          <Path
            key={box}
            d={PETAL_PATH}
            transform={`rotate(${(box - 1) * 72})`}
            fill={box <= filledCount ? colors[color] : emptyColor}
          />
        ))}
      </Svg>
    </View>
  );
}
