import type { DOMProps } from "expo/dom";
import { useState, type ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { groupSpansByParagraph } from "@/core/reader/paragraphs";
import type { TextRange } from "@/core/text/ranges";
import { useTextSpans } from "@/src/components/text/useTextSpans";
import { WordPickerSheet } from "@/src/components/text/WordPickerSheet";
import { useTheme } from "@/src/theme/ThemeProvider";

import type { PageViewProps } from "./PageViewProps";
import DomPage from "../dom/DomPage";

// The page scrolls an element of its own, so the WebView's document must stay in place.
const WEB_VIEW_PROPS: DOMProps = { bounces: false, contentInsetAdjustmentBehavior: "never" };

/** The native side of `DomPage`: it prepares serializable props and handles the callbacks. */
export function DomPageView({
  passage,
  selection,
  settings,
  highlight,
  coveredHeight,
  entrySide,
  onSwipe,
}: PageViewProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [pickerRange, setPickerRange] = useState<TextRange>();
  const spans = useTextSpans({
    passage,
    selection,
    highlights: highlight && [highlight],
    shouldMarkSavedWords: settings.mark_saved_words,
  });
  const selectOffset = async (offset: number): Promise<void> => selection.select(passage, offset);

  return (
    <>
      <DomPage
        dom={WEB_VIEW_PROPS}
        pageId={passage.id}
        lang={passage.lang}
        paragraphs={groupSpansByParagraph(passage.text, spans)}
        settings={settings}
        colors={colors}
        coveredHeight={coveredHeight}
        entrySide={entrySide}
        isMotionReduced={isMotionReduced}
        onSelectOffset={selectOffset}
        onPressBackground={async () => selection.clear()}
        onOpenPicker={async (range) => setPickerRange(range)}
        onSwipe={async (side) => onSwipe(side)}
      />
      {pickerRange && (
        <WordPickerSheet
          passage={passage}
          range={pickerRange}
          onSelectOffset={selectOffset}
          onClose={() => setPickerRange(undefined)}
        />
      )}
    </>
  );
}
