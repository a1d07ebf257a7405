import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type ReactElement,
} from "react";

import type { LanguageCode } from "@/core/languages";
import type { SpanParagraph } from "@/core/reader/paragraphs";
import type { Side } from "@/core/reader/position";
import { PAGE_ENTRY_OFFSETS } from "@/core/reader/swipe";
import { ANIMATION_DURATION_MS } from "@/src/theme/metrics";

import { Paragraph, type ParagraphProps } from "./Paragraph";
import { usePointerSwipe } from "./usePointerSwipe";
import { PAGE_MARGIN, PAGE_VERTICAL_PADDING } from "../page/pageMetrics";

const FONT_FAMILIES: Partial<Record<LanguageCode, string>> = {
  ja: '"Hiragino Mincho ProN", "Noto Serif CJK JP", "Yu Mincho", serif',
  ko: '"Noto Serif CJK KR", AppleMyungjo, serif',
  zh: '"Songti SC", "Noto Serif CJK SC", serif',
};
const LINE_HEIGHT = 1.85;
const LINE_HEIGHT_WITH_READINGS = 2.2;

export type PageScrollerProps = Omit<ParagraphProps, "paragraph"> & {
  paragraphs: SpanParagraph[];
  coveredHeight: number;
  entrySide: Side | undefined;
  isMotionReduced: boolean;
  onPressBackground: () => Promise<void>;
  onSwipe: (side: Side) => Promise<void>;
};

export function PageScroller({
  paragraphs,
  coveredHeight,
  entrySide,
  isMotionReduced,
  onPressBackground,
  onSwipe,
  ...paragraphProps
}: PageScrollerProps): ReactElement {
  const { lang, settings, colors } = paragraphProps;
  const scrollerRef = useRef<HTMLDivElement>(null);
  const swipeHandlers = usePointerSwipe(onSwipe);

  const animateEntry = useEffectEvent(() => {
    if (isMotionReduced) return;
    const offsetX = entrySide ? PAGE_ENTRY_OFFSETS[entrySide] : 0;
    scrollerRef.current?.animate(
      { opacity: [0.3, 1], translate: [`${offsetX}px`, "0"] },
      { duration: ANIMATION_DURATION_MS, easing: "ease-out" },
    );
  });
  useLayoutEffect(() => animateEntry(), []);

  const spans = paragraphs.flatMap((paragraph) => paragraph.spans);
  const selectedStart = spans.findLast((span) => span.isSelected)?.start;
  const highlightedStart = spans.find((span) => span.highlight)?.start;
  useEffect(() => {
    const start = selectedStart ?? highlightedStart;
    if (start === undefined) return;
    const element = scrollerRef.current?.querySelector(`[data-start="${start}"]`);
    // The box of a word that wraps spans the whole column, for which "nearest" does not scroll.
    const isWrapped = (element?.getClientRects().length ?? 0) > 1;
    element?.scrollIntoView({
      block: start === selectedStart ? "nearest" : "start",
      inline: isWrapped ? "end" : "nearest",
    });
  }, [selectedStart, highlightedStart, coveredHeight]);

  const scrollerStyle: CSSProperties = {
    ...styles.scroller,
    writingMode: settings.vertical ? "vertical-rl" : "horizontal-tb",
    overflowX: settings.vertical ? "auto" : "hidden",
    scrollBehavior: isMotionReduced ? "auto" : "smooth",
    scrollPadding: `${PAGE_MARGIN}px ${PAGE_MARGIN}px ${PAGE_MARGIN + coveredHeight}px`,
  };
  const contentStyle: CSSProperties = {
    ...styles.content,
    // Columns keep their length while the word sheet is open, and scroll up from under it.
    height: settings.vertical ? `calc(100% + ${coveredHeight}px)` : undefined,
    paddingBottom: PAGE_VERTICAL_PADDING + coveredHeight,
    color: colors.text,
    fontFamily: FONT_FAMILIES[lang],
    fontSize: settings.font_size,
    lineHeight: settings.show_readings ? LINE_HEIGHT_WITH_READINGS : LINE_HEIGHT,
    wordBreak: lang === "ko" ? "keep-all" : "normal",
  };

  return (
    <div
      {...swipeHandlers}
      ref={scrollerRef}
      data-testid="reader-page"
      lang={lang}
      onClick={() => onPressBackground()}
      style={scrollerStyle}
    >
      <div style={contentStyle}>
        {paragraphs.map((paragraph) => (
          <Paragraph key={paragraph.range.start} paragraph={paragraph} {...paragraphProps} />
        ))}
      </div>
    </div>
  );
}

const styles = {
  scroller: {
    position: "absolute",
    inset: 0,
    overflowY: "auto",
    touchAction: "pan-y",
    userSelect: "none",
    WebkitUserSelect: "none",
    WebkitTapHighlightColor: "transparent",
    WebkitTextSizeAdjust: "100%",
  },
  content: {
    boxSizing: "border-box",
    paddingTop: PAGE_VERTICAL_PADDING,
    paddingLeft: PAGE_MARGIN,
    paddingRight: PAGE_MARGIN,
    lineBreak: "strict",
    overflowWrap: "anywhere",
  },
} satisfies Record<string, CSSProperties>;
