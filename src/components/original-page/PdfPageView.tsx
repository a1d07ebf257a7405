import { useEffect, useRef, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Pdf, { type PdfRef } from "react-native-pdf";

import { LoadingState } from "@/src/components/ui/LoadingState";
import { useTheme } from "@/src/theme/ThemeProvider";

const FIT_WIDTH = 0;

export type PdfPageViewProps = {
  uri: string;
  /** 1-based. */
  pageNumber: number;
  /** Called when the learner scrolls to another page. */
  onPageChange: (pageNumber: number) => void;
  onError: () => void;
};

export function PdfPageView({
  uri,
  pageNumber,
  onPageChange,
  onError,
}: PdfPageViewProps): ReactElement {
  const { colors } = useTheme();
  const pdfRef = useRef<PdfRef>(null);
  const visiblePageRef = useRef(pageNumber);
  // A new `page` prop reloads the document, which would interrupt scrolling.
  const [initialPage] = useState(pageNumber);

  useEffect(() => {
    if (pageNumber !== visiblePageRef.current) pdfRef.current?.setPage(pageNumber);
  }, [pageNumber]);

  return (
    <Pdf
      ref={pdfRef}
      source={{ uri }}
      page={initialPage}
      fitPolicy={FIT_WIDTH}
      renderActivityIndicator={() => <LoadingState />}
      onPageChanged={(visiblePage) => {
        visiblePageRef.current = visiblePage;
        onPageChange(visiblePage);
      }}
      onError={onError}
      style={[styles.pdf, { backgroundColor: colors.line }]}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1 },
});
