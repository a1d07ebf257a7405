import { useState, type ReactElement } from "react";

import { Button } from "@/src/components/ui/Button";

import type { Paging } from "../usePaging";
import { PageSlider } from "./PageSlider";
import { PageTurnRow } from "./PageTurnRow";

export function PagingBar({ paging }: { paging: Paging }): ReactElement {
  const [previewPageNumber, setPreviewPageNumber] = useState<number>();
  const { pageCount, nextPageSide, returnPageNumber, turnPage, jumpToPage } = paging;
  const pageNumber = previewPageNumber ?? paging.pageNumber;

  return (
    <>
      {pageCount > 1 && (
        <PageSlider paging={paging} value={pageNumber} onPreview={setPreviewPageNumber} />
      )}
      <PageTurnRow
        pageNumber={pageNumber}
        pageCount={pageCount}
        nextPageSide={nextPageSide}
        onTurn={turnPage}
      >
        {returnPageNumber !== undefined && (
          <Button
            label={`Back to ${returnPageNumber}`}
            variant="text"
            onPress={() => jumpToPage(returnPageNumber)}
          />
        )}
      </PageTurnRow>
    </>
  );
}
