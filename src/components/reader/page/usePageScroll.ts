import { useEffect, useEffectEvent, useRef, useState, type RefObject } from "react";
import type { LayoutRectangle, ScrollView, ScrollViewProps } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { containsOffset, type TextRange } from "@/core/text/ranges";

import type { NativePageViewProps } from "./PageViewProps";

/** The space kept between a tap and the word sheet, in multiples of the font size. */
const WORD_CLEARANCE = 2;

type ParagraphLayout = TextRange & LayoutRectangle;

type PageScroll = {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  handleParagraphLayout: (layout: ParagraphLayout) => void;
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

/** Keeps the selected word or the highlight in view. */
export function usePageScroll({
  selection,
  settings,
  highlight,
  coveredHeight,
}: NativePageViewProps): PageScroll {
  const animated = !useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollYRef = useRef(0);
  const paragraphsRef = useRef(new Map<number, ParagraphLayout>());
  /** `y` is the `pageY` that the tap would have had with the page scrolled to its top. */
  const [lastTap, setLastTap] = useState<{ y?: number }>({});

  const measureViewport = (onMeasure: (top: number, height: number) => void): void =>
    scrollViewRef.current
      ?.getNativeScrollRef()
      ?.measure((_x, _y, _width, height, _pageX, pageY) => onMeasure(pageY, height));

  const centerRange = (range: TextRange, bottomInset = 0): void =>
    measureViewport((_top, height) => {
      const centerY = estimateCenterY([...paragraphsRef.current.values()], range);
      if (centerY === undefined) return;
      const y = Math.max(0, centerY - (height - bottomInset) / 2);
      scrollViewRef.current?.scrollTo({ y, animated });
    });

  const revealSelectedWord = (): void => {
    const selectedWord = selection.getSelectedWord();
    const tapY = lastTap.y;
    if (!selectedWord || coveredHeight === 0) return;
    if (tapY === undefined) return centerRange(selectedWord.range, coveredHeight);

    measureViewport((top, height) => {
      const sheetTop = top + height - coveredHeight;
      const y = tapY + settings.font_size * WORD_CLEARANCE - sheetTop;
      if (y > scrollYRef.current) scrollViewRef.current?.scrollTo({ y, animated });
    });
  };

  const handleTap = useEffectEvent(revealSelectedWord);
  useEffect(() => handleTap(), [lastTap]);

  const handleHighlightChange = useEffectEvent(() => highlight && centerRange(highlight));
  useEffect(() => handleHighlightChange(), [highlight?.start]);

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => {
        scrollYRef.current = nativeEvent.contentOffset.y;
      },
      // The content grows by `coveredHeight`, which makes room to scroll its last lines up.
      onContentSizeChange: revealSelectedWord,
    },
    handleParagraphLayout: (layout) => {
      paragraphsRef.current.set(layout.start, layout);
      if (highlight && containsOffset(layout, highlight.start)) centerRange(highlight);
    },
    handleWordSelect: (pageY) =>
      setLastTap(pageY === undefined ? {} : { y: pageY + scrollYRef.current }),
  };
}
