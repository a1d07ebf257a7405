import type { CSSProperties } from "react";

import type { TextSpan } from "@/core/text/spans";
import type { Colors } from "@/src/theme/theme";

import { getSpanStyle } from "./spanStyle";

const MARK_RADIUS = 4;
const WORD_CSS: CSSProperties = { cursor: "pointer" };
const UNDERLINE_CSS: CSSProperties = { textDecorationThickness: 2, textUnderlineOffset: "0.25em" };

/** Returns the CSS of `spans[index]`, or undefined for plain text between words. */
export function getSpanCss(
  spans: TextSpan[],
  index: number,
  colors: Colors,
): CSSProperties | undefined {
  const wordCss = spans[index].isWord ? WORD_CSS : undefined;
  const style = getSpanStyle(spans[index], colors);
  if (!style) return wordCss;

  const css = {
    ...wordCss,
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
