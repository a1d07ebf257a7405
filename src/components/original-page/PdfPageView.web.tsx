import type { PDFDocumentProxy } from "pdfjs-dist";
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { Banner } from "@/src/components/ui/Banner";
import { LoadingState } from "@/src/components/ui/LoadingState";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { MAX_CONTENT_WIDTH } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";

import type { PdfPageViewProps } from "./PdfPageView";
import { renderPdfPage, startLoadingPdf } from "./pdfRendering.web";

/** Keeps the page sharp when zoomed. A larger factor loses thin strokes in downscaling. */
const OVERSAMPLING_FACTOR = 2;

export function PdfPageView({ uri, pageNumber, onError }: PdfPageViewProps): ReactElement {
  const { colors } = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const [isCMapMissing, setIsCMapMissing] = useState(false);
  const { width, scale } = useWindowDimensions();
  const canvasWidth = Math.min(width, MAX_CONTENT_WIDTH) * scale * OVERSAMPLING_FACTOR;
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    const loadingTask = startLoadingPdf(uri, () => setIsCMapMissing(true));
    loadingTask.then((task) => task.promise).then(setPdf, () => isCurrent && reportError());
    return () => {
      isCurrent = false;
      loadingTask.then((task) => task.destroy()).catch(() => undefined);
    };
  }, [uri]);

  useEffect(() => {
    if (!pdf) return;
    let isCurrent = true;
    renderPdfPage(pdf, pageNumber, canvasWidth).then(
      (canvas) => isCurrent && containerRef.current?.replaceChildren(canvas),
      () => isCurrent && reportError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [pdf, pageNumber, canvasWidth]);

  if (!pdf) return <LoadingState />;
  return (
    <ScrollContent tabIndex={0}>
      {isCMapMissing && (
        <Banner
          tone="warning"
          title="Some text can't be shown in a browser."
          message="This PDF needs font data that it doesn't include. Go back to read its text."
        />
      )}
      <div
        ref={containerRef}
        role="img"
        aria-label={`Original page ${pageNumber}`}
        style={{ ...PAGE_STYLE, border: `1px solid ${colors.line}` }}
      />
    </ScrollContent>
  );
}

const PAGE_STYLE = { display: "grid", marginBlock: "auto" };
