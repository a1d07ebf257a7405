import type { ReactElement } from "react";
import { Text as NativeText, type GestureResponderEvent } from "react-native";

import { getSpanKey, type TextSpan } from "@/core/text/spans";
import { Text, type TextProps } from "@/src/components/ui/Text";
import type { Colors } from "@/src/theme/theme";
import { FONTS } from "@/src/theme/typography";

import { getSpanStyle } from "./spanStyle";

export type SpanTextProps = Omit<TextProps, "children"> & {
  spans: TextSpan[];
  spanColors: Colors;
  trigger: "press" | "longPress";
  onSelectOffset: (offset: number, pageY: number) => void;
  /** Called when a screen reader or a keyboard asks for the list of words. */
  onOpenPicker: () => void;
};

export function SpanText({
  spans,
  spanColors,
  trigger,
  onSelectOffset,
  onOpenPicker,
  ...textProps
}: SpanTextProps): ReactElement {
  const renderSpan = (span: TextSpan): ReactElement | string => {
    const style = getSpanStyle(span, spanColors);
    if (!span.isWord && !style) return span.text;

    const selectWord = (event: GestureResponderEvent): void =>
      onSelectOffset(span.start, event.nativeEvent.pageY);
    return (
      <NativeText
        key={getSpanKey(span)}
        // Pressable text defaults to a link, which would make each word a screen reader stop.
        accessibilityRole="none"
        onPress={span.isWord && trigger === "press" ? selectWord : undefined}
        onLongPress={span.isWord ? selectWord : undefined}
        style={[style, span.highlight === "added" && FONTS.semibold]}
      >
        {span.text}
      </NativeText>
    );
  };

  return (
    <Text
      {...textProps}
      accessible
      // A screen reader cannot tell struck-out words from the rest, so it gets only the result.
      aria-label={spans.map((span) => (span.highlight === "removed" ? "" : span.text)).join("")}
      accessibilityActions={[{ name: "chooseWord", label: "Choose a word" }]}
      onAccessibilityAction={onOpenPicker}
    >
      {spans.map(renderSpan)}
    </Text>
  );
}
