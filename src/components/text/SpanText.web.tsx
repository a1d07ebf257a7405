import type { CSSProperties, MouseEvent, ReactElement } from "react";

import type { TextSpan } from "@/core/text/spans";
import { Text } from "@/src/components/ui/Text";
import type { Colors } from "@/src/theme/theme";
import { FONTS } from "@/src/theme/typography";

import { getSpanStyle } from "./spanStyle";
import type { SpanTextProps } from "./SpanText";
import { usePointerHold } from "./usePointerHold";

const MARK_RADIUS = 4;

/** Rounds a background only where it ends, so that a phrase has one continuous mark. */
function getCssStyle(spans: TextSpan[], index: number, colors: Colors): CSSProperties | undefined {
  const style = getSpanStyle(spans[index], colors);
  if (!style) return undefined;

  const [startRadius, endRadius] = [spans[index - 1], spans[index + 1]].map((neighbor) =>
    neighbor && getSpanStyle(neighbor, colors)?.backgroundColor === style.backgroundColor
      ? 0
      : MARK_RADIUS,
  );
  return {
    ...style,
    ...(style.textDecorationLine === "underline" && styles.underline),
    ...(spans[index].highlight === "added" && (FONTS.semibold as CSSProperties)),
    borderStartStartRadius: startRadius,
    borderEndStartRadius: startRadius,
    borderStartEndRadius: endRadius,
    borderEndEndRadius: endRadius,
  };
}

/** react-native-web has neither `onLongPress` on nested text nor accessibility actions. */
export function SpanText({
  spans,
  spanColors,
  trigger,
  onSelectOffset,
  onOpenPicker,
  ...textProps
}: SpanTextProps): ReactElement {
  const getHoldHandlers = usePointerHold();

  const renderSpan = (span: TextSpan, index: number): ReactElement | string => {
    const style = getCssStyle(spans, index, spanColors);
    if (!span.isWord && !style) return span.text;

    const selectWord = (event: MouseEvent): void => {
      event.stopPropagation();
      onSelectOffset(span.start, event.pageY);
    };
    const handlers = trigger === "press" ? { onClick: selectWord } : getHoldHandlers(selectWord);
    return (
      <span
        key={`${span.start}-${span.end}`}
        {...(span.isWord && handlers)}
        style={span.isWord ? { ...styles.word, ...style } : style}
      >
        {span.text}
      </span>
    );
  };

  return (
    // A touch browser would otherwise start its own text selection on a long press.
    <Text {...textProps} selectable={trigger === "longPress" ? false : undefined}>
      {spans.map(renderSpan)}
      <button
        type="button"
        lang="en"
        aria-label="Choose a word"
        onClick={(event) => {
          event.stopPropagation();
          onOpenPicker();
        }}
        style={styles.pickerButton}
      />
    </Text>
  );
}

const styles = {
  word: { cursor: "pointer" },
  underline: { textDecorationThickness: 2, textUnderlineOffset: "0.25em" },
  // Covers the text, which gives it a focus ring, and lets the pointer through to the words.
  pickerButton: {
    position: "absolute",
    inset: 0,
    width: "100%",
    border: 0,
    borderRadius: MARK_RADIUS,
    background: "none",
    pointerEvents: "none",
  },
} satisfies Record<string, CSSProperties>;
