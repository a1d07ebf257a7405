import type { ReactElement } from "react";
import { View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { BOXES } from "@/core/scheduling/leitner";
import type { ColorName } from "@/src/theme/theme";
import { useTheme } from "@/src/theme/ThemeProvider";

type Point = [x: number, y: number];

/** The upright petal: a start point, then four cubic curves of three points each. */
// prettier-ignore
const PETAL_POINTS: Point[] = [
  [0, -8],
  [-9, -16], [-19, -27], [-17, -38],
  [-15, -48], [-5, -49], [0, -43],
  [5, -49], [15, -48], [17, -38],
  [19, -27], [9, -16], [0, -8],
];

function createPetalPath(angle: number): string {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const [startPoint, ...curvePoints] = PETAL_POINTS.map(
    ([x, y]) => `${(x * cos - y * sin).toFixed(1)},${(x * sin + y * cos).toFixed(1)}`,
  );
  return `M${startPoint}C${curvePoints.join(" ")}Z`;
}

// Rotated ahead of time, so that all petals of one colour are one SVG element. Lists draw dozens.
const PETAL_PATHS = BOXES.map((_box, index) =>
  createPetalPath((2 * Math.PI * index) / BOXES.length),
);

type PetalsProps = { filledCount: number; size: number; color?: ColorName };

/** The verbena flower, with one filled petal per Leitner box. Decorative: pair it with text. */
export function Petals({ filledCount, size, color = "graphic" }: PetalsProps): ReactElement {
  const { colors } = useTheme();
  const emptyColor = color === "onFill" ? colors.lineOnFill : colors.line;
  const filledPath = PETAL_PATHS.slice(0, filledCount).join("");
  const unfilledPath = PETAL_PATHS.slice(filledCount).join("");
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        {/* On iOS, an empty path gives its view a frame with an infinite origin. */}
        {filledPath ? <Path d={filledPath} fill={colors[color]} /> : null}
        {unfilledPath ? <Path d={unfilledPath} fill={emptyColor} /> : null}
      </Svg>
    </View>
  );
}
