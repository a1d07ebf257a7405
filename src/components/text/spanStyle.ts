import type { HighlightKind, TextSpan } from "@/core/text/spans";
import type { Colors } from "@/src/theme/theme";

/** Valid both as a React Native text style and as CSS. */
type SpanStyle = {
  color?: string;
  backgroundColor?: string;
  textDecorationLine?: "underline" | "line-through";
  textDecorationStyle?: "solid" | "dotted";
  textDecorationColor?: string;
};

/** The hexadecimal alpha of the mark in boxes 1 to 3. Higher boxes are only underlined. */
const MARK_ALPHA_BY_BOX: Partial<Record<number, string>> = { 1: "ff", 2: "b3", 3: "70" };

function getMarkStyle(box: number, colors: Colors): SpanStyle {
  const alpha = MARK_ALPHA_BY_BOX[box];
  if (alpha) return { backgroundColor: `${colors.mark}${alpha}` };
  return {
    textDecorationLine: "underline",
    textDecorationStyle: box === 4 ? "solid" : "dotted",
    textDecorationColor: `${colors.star}70`,
  };
}

function getHighlightStyle(kind: HighlightKind, colors: Colors): SpanStyle {
  switch (kind) {
    case "spoken":
      return { backgroundColor: `${colors.graphic}33` };
    case "match":
      return { backgroundColor: `${colors.graphic}4d`, textDecorationLine: "underline" };
    case "added":
      return { backgroundColor: colors.goodTint, color: colors.good };
    case "removed":
      return {
        backgroundColor: colors.badTint,
        color: colors.bad,
        textDecorationLine: "line-through",
      };
  }
}

/** Returns undefined for plain text. This module has no runtime imports, so a WebView can use it. */
export function getSpanStyle(span: TextSpan, colors: Colors): SpanStyle | undefined {
  if (span.isSelected) return { backgroundColor: colors.fill, color: colors.onFill };
  if (span.highlight) return getHighlightStyle(span.highlight, colors);
  return span.box ? getMarkStyle(span.box, colors) : undefined;
}
