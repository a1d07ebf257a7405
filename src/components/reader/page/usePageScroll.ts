import { useEffect, useEffectEvent, useLayoutEffect, useRef, type RefObject } from "react";
import type { LayoutRectangle, ScrollView, ScrollViewProps } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { containsOffset, type TextRange } from "@/core/text/ranges";

import type { PageViewProps } from "./PageViewProps";

/** The space kept between a tap and the word sheet, in multiples of the font size. */
const WORD_CLEARANCE = 2;

type ParagraphLayout = TextRange & LayoutRectangle;

type PageScroll = {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  handleParagraphLayout: (index: number, layout: ParagraphLayout) => void;
  /** `pageY` is absent when the word was chosen by keyboard or screen reader. */
  handleWordSelect: (pageY?: number) => void;
};

/** Nested text cannot be measured, so this interpolates within the paragraph around `range`. */
function estimateCenterY(paragraphs: ParagraphLayout[], range: TextRange): number | undefined {
  const paragraph = paragraphs.find((candidate) => containsOffset(candidate, range.start));
  if (!paragraph) return undefined;
  const centerOffset = (range.start + range.end) / 2 - paragraph.start;
  return paragraph.y + (paragraph.height * centerOffset) / (paragraph.end - paragraph.start);
}

/** Starts each page at its top, and keeps the selected word or the highlight in view. */
export function usePageScroll({
  passage,
  selection,
  settings,
  highlight,
  coveredHeight,
}: PageViewProps): PageScroll {
  const animated = !useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollYRef = useRef(0);
  const paragraphsRef = useRef(new Map<number, ParagraphLayout>());
  /** The `pageY` that the last tap would have had with the page scrolled to its top. */
  const tapYRef = useRef<number>(undefined);

  const scrollToFocus = (): void => {
    const selectedRange = selection.getSelectedWord()?.range;
    const range = selectedRange ?? highlight;
    if (!range) return;

    scrollViewRef.current?.getNativeScrollRef()?.measure((_x, _y, _width, height, _left, top) => {
      const visibleHeight = height - coveredHeight;
      if (selectedRange && tapYRef.current !== undefined) {
        const y = tapYRef.current - top + settings.font_size * WORD_CLEARANCE - visibleHeight;
        if (y > scrollYRef.current) scrollViewRef.current?.scrollTo({ y, animated });
        return;
      }
      const centerY = estimateCenterY([...paragraphsRef.current.values()], range);
      if (centerY === undefined) return;
      scrollViewRef.current?.scrollTo({ y: Math.max(0, centerY - visibleHeight / 2), animated });
    });
  };

  useLayoutEffect(() => {
    paragraphsRef.current.clear();
    if (scrollYRef.current > 0) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [passage.id]);

  const handleHighlightChange = useEffectEvent(scrollToFocus);
  useEffect(() => handleHighlightChange(), [highlight?.start]);

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => {
        scrollYRef.current = nativeEvent.contentOffset.y;
      },
      // The content grows by `coveredHeight`, which makes room to scroll its last lines up.
      onContentSizeChange: scrollToFocus,
    },
    handleParagraphLayout: (index, layout) => {
      paragraphsRef.current.set(index, layout);
      if (highlight && containsOffset(layout, highlight.start)) scrollToFocus();
    },
    handleWordSelect: (pageY) => {
      tapYRef.current = pageY === undefined ? undefined : pageY + scrollYRef.current;
      if (coveredHeight > 0) scrollToFocus();
    },
  };
}
