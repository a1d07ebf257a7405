import type { CSSProperties, MouseEvent, ReactElement } from "react";

import { getSpanKey, type HighlightKind, type TextSpan } from "@/core/text/spans";
import { Text } from "@/src/components/ui/Text";
import { FONTS } from "@/src/theme/typography";

import { PickerButton } from "./PickerButton";
import { getSpanCss } from "./spanCss";
import type { SpanTextProps } from "./SpanText";
import { usePointerHold } from "./usePointerHold";

const CORRECTION_TAGS: Partial<Record<HighlightKind, "ins" | "del">> = {
  added: "ins",
  removed: "del",
};
const CORRECTION_CSS = {
  ins: { ...(FONTS.semibold as CSSProperties), paddingInline: 2, textDecorationLine: "none" },
  del: { paddingInline: 2 },
};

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
    const style = getSpanCss(spans, index, spanColors);
    if (!style && !span.isWord) return span.text;

    const selectWord = (event: MouseEvent): void => {
      event.stopPropagation();
      onSelectOffset(span.start, event.pageY);
    };
    const handlers = trigger === "press" ? { onClick: selectWord } : getHoldHandlers(selectWord);
    const correctionTag = span.highlight && CORRECTION_TAGS[span.highlight];
    const Tag = correctionTag ?? "span";
    return (
      <Tag
        key={getSpanKey(span)}
        {...(span.isWord && handlers)}
        style={correctionTag ? { ...CORRECTION_CSS[correctionTag], ...style } : style}
      >
        {span.text}
      </Tag>
    );
  };

  return (
    // A touch browser would otherwise start its own text selection on a long press.
    <Text
      {...textProps}
      style={[textProps.style, { cursor: "pointer" }]}
      selectable={trigger === "longPress" ? false : undefined}
    >
      {spans.map(renderSpan)}
      <PickerButton onPress={onOpenPicker} />
    </Text>
  );
}
