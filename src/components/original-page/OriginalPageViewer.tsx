import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";

import {
  clampPageNumber,
  getAdjacentPageNumber,
  getNextPageSide,
  type Side,
} from "@/core/reader/position";
import type { LibraryItem } from "@/core/records/types";
import { PageTurnRow } from "@/src/components/reader/bars/PageTurnRow";
import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { LoadingState } from "@/src/components/ui/LoadingState";
import { useKeyboardShortcuts } from "@/src/hooks/useKeyboardShortcuts";
import { useServices } from "@/src/hooks/useServices";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";

import { PdfPageView } from "./PdfPageView";

const MISSING_FILE_NOTICE = {
  icon: "mobile-alt",
  title: "The original is on another device",
  message: "A PDF file stays on the device that imported it. You can still read its text here.",
};

const RENDER_ERROR_NOTICE = {
  icon: "exclamation-circle",
  title: "This page can't be shown",
  message: "The original file couldn't be opened. You can still read its text.",
};

type OriginalPageViewerProps = {
  item: LibraryItem;
  requestedPageNumber: number;
  onPageChange: (pageNumber: number) => void;
};

export function OriginalPageViewer({
  item,
  requestedPageNumber,
  onPageChange,
}: OriginalPageViewerProps): ReactElement {
  const navigation = useAppNavigation();
  const { mediaStore } = useServices();
  const pageCount = item.page_count ?? 1;
  const pageNumber = clampPageNumber(requestedPageNumber, pageCount);
  const [hasRenderError, setHasRenderError] = useState(false);
  const { data: uri, isPending } = useQuery({
    queryKey: ["mediaUrl", item.file_key],
    queryFn: () => (mediaStore && item.file_key ? mediaStore.url(item.file_key) : null),
    gcTime: 0,
  });

  const nextPageSide = getNextPageSide(item.lang, item.vertical);
  const turnPage = (side: Side): void =>
    onPageChange(clampPageNumber(getAdjacentPageNumber(pageNumber, side, nextPageSide), pageCount));
  useKeyboardShortcuts({ ArrowLeft: () => turnPage("left"), ArrowRight: () => turnPage("right") });

  if (isPending) return <LoadingState />;
  if (!uri || hasRenderError) {
    return (
      <EmptyState {...(uri === null ? MISSING_FILE_NOTICE : RENDER_ERROR_NOTICE)}>
        <Button label="Back to the text" variant="secondary" onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  }
  return (
    <>
      <PdfPageView
        uri={uri}
        pageNumber={pageNumber}
        onPageChange={onPageChange}
        onError={() => setHasRenderError(true)}
      />
      <PageTurnRow
        pageNumber={pageNumber}
        pageCount={pageCount}
        nextPageSide={nextPageSide}
        onTurn={turnPage}
      />
    </>
  );
}
