import { useState, type ReactElement } from "react";

import type { TextProps } from "@/src/components/ui/Text";
import { useTheme } from "@/src/theme/ThemeProvider";

import { SpanText, type SpanTextProps } from "./SpanText";
import { useTextSpans, type TextSpanOptions } from "./useTextSpans";
import { WordPickerSheet } from "./WordPickerSheet";

type TappableTextProps = TextSpanOptions &
  Pick<TextProps, "variant" | "color" | "style" | "testID" | "onLayout"> & {
    /** The gesture that selects a word. Defaults to `press`. */
    trigger?: SpanTextProps["trigger"];
    /** `pageY` is the pointer's position in the window, and absent for a keyboard or screen reader. */
    onSelect?: (pageY?: number) => void;
  };

/**
 * Text whose words can be selected. It has its own "Choose a word" control for keyboards and
 * screen readers, so it must not be placed inside a button.
 */
export function TappableText({
  passage,
  selection,
  range,
  highlights,
  shouldMarkSavedWords = true,
  trigger = "press",
  onSelect,
  ...textProps
}: TappableTextProps): ReactElement {
  const { colors } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  // On the accent colour, marks would lack contrast and the selection has to be inverted.
  const isOnFill = textProps.color === "onFill";
  const spanColors = isOnFill ? { ...colors, fill: colors.onFill, onFill: colors.fill } : colors;
  const spans = useTextSpans({
    passage,
    selection,
    range,
    highlights,
    shouldMarkSavedWords: shouldMarkSavedWords && !isOnFill,
  });

  const selectOffset = (offset: number, pageY?: number): void => {
    selection.select(passage, offset);
    onSelect?.(pageY);
  };

  return (
    <>
      <SpanText
        {...textProps}
        lang={passage.lang}
        spans={spans}
        spanColors={spanColors}
        trigger={trigger}
        onSelectOffset={selectOffset}
        onOpenPicker={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <WordPickerSheet
          passage={passage}
          range={range}
          onSelectOffset={selectOffset}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
