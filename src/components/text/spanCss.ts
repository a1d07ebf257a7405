import type { CSSProperties } from "react";

import type { TextSpan } from "@/core/text/spans";
import type { Colors } from "@/src/theme/theme";

import { getSpanStyle } from "./spanStyle";

const MARK_RADIUS = 4;
const UNDERLINE_CSS: CSSProperties = {
  textDecorationThickness: 2,
  textUnderlineOffset: "0.25em",
  textDecorationSkipInk: "none",
};

/** Returns the CSS of `spans[index]`, or undefined for plain text. */
export function getSpanCss(
  spans: TextSpan[],
  index: number,
  colors: Colors,
): CSSProperties | undefined {
  const style = getSpanStyle(spans[index], colors);
  if (!style) return undefined;

  const css = {
    ...style,
    ...(style.textDecorationLine === "underline" && UNDERLINE_CSS),
  };
  if (!style.backgroundColor) return css;

  // A background is rounded only where it ends, so that a phrase has one continuous mark.
  const [startRadius, endRadius] = [spans[index - 1], spans[index + 1]].map((neighbor) =>
    neighbor && getSpanStyle(neighbor, colors)?.backgroundColor === style.backgroundColor
      ? 0
      : MARK_RADIUS,
  );
  if (startRadius === endRadius) return { ...css, borderRadius: startRadius };
  return {
    ...css,
    borderStartStartRadius: startRadius,
    borderEndStartRadius: startRadius,
    borderStartEndRadius: endRadius,
    borderEndEndRadius: endRadius,
  };
}
