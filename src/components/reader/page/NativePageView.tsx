import type { ReactElement } from "react";
import { Pressable, ScrollView, StyleSheet } from "react-native";

import type { LanguageCode } from "@/core/languages";
import { splitParagraphs } from "@/core/reader/paragraphs";
import { areRangesOverlapping } from "@/core/text/ranges";
import { TappableText } from "@/src/components/text/TappableText";

import { PAGE_MARGIN, PAGE_VERTICAL_PADDING, PARAGRAPH_SPACING } from "./pageMetrics";
import type { NativePageViewProps } from "./PageViewProps";
import { SwipeArea } from "./SwipeArea";
import { usePageScroll } from "./usePageScroll";

const DEFAULT_LINE_HEIGHT = 1.65;
/** Arabic and Devanagari stack vowel signs above and below their letters. */
const LINE_HEIGHTS: Partial<Record<LanguageCode, number>> = { ar: 2, hi: 1.85 };

export function NativePageView(props: NativePageViewProps): ReactElement {
  const { passage, selection, settings, highlight, coveredHeight, onSwipe } = props;
  const { scrollViewProps, handleParagraphLayout, handleWordSelect } = usePageScroll(props);
  const fontSize = settings.font_size;
  const lineHeight = Math.round(fontSize * (LINE_HEIGHTS[passage.lang] ?? DEFAULT_LINE_HEIGHT));
  const textStyle = { fontSize, lineHeight, marginBottom: fontSize * PARAGRAPH_SPACING };

  return (
    <ScrollView {...scrollViewProps} contentContainerStyle={styles.fill}>
      <SwipeArea onSwipe={onSwipe}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          android_disableSound
          onPress={() => selection.clear()}
          style={[styles.page, { paddingBottom: coveredHeight }]}
        >
          {splitParagraphs(passage.text).map((range) => (
            <TappableText
              key={range.start}
              passage={passage}
              selection={selection}
              range={range}
              highlights={
                highlight && areRangesOverlapping(highlight, range) ? [highlight] : undefined
              }
              shouldMarkSavedWords={settings.mark_saved_words}
              variant="reading"
              style={textStyle}
              onLayout={({ nativeEvent }) =>
                handleParagraphLayout({ ...range, ...nativeEvent.layout })
              }
              onSelect={handleWordSelect}
            />
          ))}
        </Pressable>
      </SwipeArea>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  page: {
    flexGrow: 1,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: PAGE_VERTICAL_PADDING,
    cursor: "auto",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
