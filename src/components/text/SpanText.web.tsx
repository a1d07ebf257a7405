import type { CSSProperties, MouseEvent, ReactElement } from "react";

import type { TextSpan } from "@/core/text/spans";
import { Text } from "@/src/components/ui/Text";
import { FONTS } from "@/src/theme/typography";

import { PickerButton } from "./PickerButton";
import { getSpanCss } from "./spanCss";
import type { SpanTextProps } from "./SpanText";
import { usePointerHold } from "./usePointerHold";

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
    if (!style) return span.text;

    const selectWord = (event: MouseEvent): void => {
      event.stopPropagation();
      onSelectOffset(span.start, event.pageY);
    };
    const handlers = trigger === "press" ? { onClick: selectWord } : getHoldHandlers(selectWord);
    return (
      <span
        key={`${span.start}-${span.end}`}
        {...(span.isWord && handlers)}
        style={
          span.highlight === "added" ? { ...style, ...(FONTS.semibold as CSSProperties) } : style
        }
      >
        {span.text}
      </span>
    );
  };

  return (
    // A touch browser would otherwise start its own text selection on a long press.
    <Text {...textProps} selectable={trigger === "longPress" ? false : undefined}>
      {spans.map(renderSpan)}
      <PickerButton onPress={onOpenPicker} />
    </Text>
  );
}
