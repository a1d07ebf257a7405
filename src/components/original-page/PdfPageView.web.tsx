import type { PDFDocumentProxy } from "pdfjs-dist";
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";

import { LoadingState } from "@/src/components/ui/LoadingState";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { CARD_SHADOW } from "@/src/theme/metrics";

import type { PdfPageViewProps } from "./PdfPageView";
import { renderPdfPage, startLoadingPdf } from "./pdfRendering.web";

export function PdfPageView({ uri, page, onError }: PdfPageViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    const loadingTask = startLoadingPdf(uri);
    loadingTask.then((task) => task.promise).then(setPdf, () => isCurrent && reportError());
    return () => {
      isCurrent = false;
      loadingTask.then((task) => task.destroy()).catch(() => undefined);
    };
  }, [uri]);

  useEffect(() => {
    if (!pdf) return;
    let isCurrent = true;
    renderPdfPage(pdf, page).then(
      (canvas) => isCurrent && containerRef.current?.replaceChildren(canvas),
      () => isCurrent && reportError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [pdf, page]);

  if (!pdf) return <LoadingState />;
  return (
    <ScrollContent tabIndex={0}>
      <div ref={containerRef} role="img" aria-label={`Original page ${page}`} style={PAGE_STYLE} />
    </ScrollContent>
  );
}

const PAGE_STYLE = { display: "grid", marginBlock: "auto", boxShadow: CARD_SHADOW };
