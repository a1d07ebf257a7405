import type { CSSProperties, MouseEvent, ReactElement, ReactNode } from "react";

import type { LanguageCode } from "@/core/languages";
import type { SpanParagraph } from "@/core/reader/paragraphs";
import { createRubySegments } from "@/core/reader/ruby";
import type { ReaderSettings } from "@/core/reader/settings";
import {
  convertKoreanPunctuation,
  shouldIndent,
  splitByOrientation,
} from "@/core/reader/verticalText";
import type { TextRange } from "@/core/text/ranges";
import type { TextSpan } from "@/core/text/spans";
import { PickerButton } from "@/src/components/text/PickerButton";
import { getSpanCss } from "@/src/components/text/spanCss";
import type { Colors } from "@/src/theme/theme";

import { PARAGRAPH_SPACING } from "../page/pageMetrics";

export type ParagraphProps = {
  paragraph: SpanParagraph;
  lang: LanguageCode;
  settings: ReaderSettings;
  colors: Colors;
  onSelectOffset: (offset: number) => Promise<void>;
  onOpenPicker: (range: TextRange) => Promise<void>;
};

function renderRuby(word: string, reading: string, lang: LanguageCode, color: string): ReactNode {
  const annotationStyle = { ...styles.annotation, ...(lang === "zh" && styles.pinyin), color };
  return createRubySegments(word, reading, lang).map(({ text, annotation }, index) =>
    annotation ? (
      <ruby key={index}>
        {text}
        <rt style={annotationStyle}>{annotation}</rt>
      </ruby>
    ) : (
      text
    ),
  );
}

function renderVerticalText(text: string): ReactNode {
  return splitByOrientation(text).map((run, index) =>
    run.orientation === "mixed" ? (
      run.text
    ) : (
      <span key={index} style={styles[run.orientation]}>
        {run.text}
      </span>
    ),
  );
}

export function Paragraph({
  paragraph: { range, spans },
  lang,
  settings,
  colors,
  onSelectOffset,
  onOpenPicker,
}: ParagraphProps): ReactElement {
  const renderContent = ({ text, reading, isWord }: TextSpan): ReactNode => {
    if (reading && settings.show_readings) return renderRuby(text, reading, lang, colors.muted);
    if (!settings.vertical) return text;
    return renderVerticalText(lang === "ko" && !isWord ? convertKoreanPunctuation(text) : text);
  };

  const renderSpan = (span: TextSpan, index: number): ReactElement => {
    const selectWord = (event: MouseEvent): void => {
      event.stopPropagation();
      void onSelectOffset(span.start);
    };
    return (
      <span
        key={span.start}
        data-start={span.start}
        onClick={span.isWord ? selectWord : undefined}
        style={getSpanCss(spans, index, colors)}
      >
        {renderContent(span)}
      </span>
    );
  };

  const isIndented = settings.vertical && shouldIndent(spans.map(({ text }) => text).join(""));
  return (
    <p style={{ ...styles.paragraph, textIndent: isIndented ? "1em" : 0 }}>
      {spans.map(renderSpan)}
      <PickerButton onPress={() => onOpenPicker(range)} />
    </p>
  );
}

const styles = {
  paragraph: {
    position: "relative",
    marginBlock: `0 ${PARAGRAPH_SPACING}em`,
    whiteSpace: "pre-wrap",
    cursor: "pointer",
  },
  // The offset clears the background of a marked or selected word.
  annotation: { position: "relative", insetBlockStart: "-0.4em" },
  pinyin: { fontSize: "0.55em", fontFamily: "system-ui, sans-serif", paddingInline: "0.15em" },
  combined: { textCombineUpright: "all" },
  upright: { textOrientation: "upright" },
} satisfies Record<string, CSSProperties>;
