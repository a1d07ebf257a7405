import { useEffect, useRef, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Pdf, { type PdfRef } from "react-native-pdf";

import { LoadingState } from "@/src/components/ui/LoadingState";
import { useTheme } from "@/src/theme/ThemeProvider";

const FIT_WIDTH = 0;

export type PdfPageViewProps = {
  uri: string;
  /** 1-based. */
  page: number;
  /** Called when the learner scrolls to another page. */
  onPageChange: (page: number) => void;
  onError: () => void;
};

export function PdfPageView({ uri, page, onPageChange, onError }: PdfPageViewProps): ReactElement {
  const { colors } = useTheme();
  const pdfRef = useRef<PdfRef>(null);
  const visiblePageRef = useRef(page);
  // A new `page` prop reloads the document, which would interrupt scrolling.
  const [initialPage] = useState(page);

  useEffect(() => {
    if (page !== visiblePageRef.current) pdfRef.current?.setPage(page);
  }, [page]);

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
      style={[styles.pdf, { backgroundColor: colors.canvas }]}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1 },
});
