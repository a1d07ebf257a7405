import { useEffect, useEffectEvent, useState } from "react";

import {
  clampPageNumber,
  createReadingPosition,
  getAdjacentPageNumber,
  type Side,
} from "@/core/reader/position";
import type { LibraryItem } from "@/core/records/types";
import { useKeyboardShortcuts } from "@/src/hooks/useKeyboardShortcuts";
import { useSession } from "@/src/hooks/useSession";
import { useWrite } from "@/src/hooks/useWrite";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { recordStudyActivity } from "@/src/services/studyProgress";

type PageTransition = {
  /** After a turn: the side from which the page came into view. */
  entrySide?: Side;
  /** After a jump: the page that was left. */
  returnPageNumber?: number;
};

export type Paging = PageTransition & {
  pageNumber: number;
  pageCount: number;
  nextPageSide: Side;
  turnPage: (side: Side) => void;
  jumpToPage: (pageNumber: number) => void;
};

/**
 * Shows the stored position, so the reader follows another device through sync. Only a page change
 * writes it: opening, even at `linkedPageNumber`, cannot overwrite a newer position.
 */
export function usePaging(
  item: LibraryItem,
  nextPageSide: Side,
  linkedPageNumber: number | undefined,
): Paging {
  const navigation = useAppNavigation();
  const { store } = useSession();
  const write = useWrite();
  const [unsavedChange, setUnsavedChange] = useState<{ pageNumber: number }>();
  const [transition, setTransition] = useState<PageTransition>({});

  const itemId = item.id;
  const pageCount = item.page_count ?? 1;
  const pageNumber = clampPageNumber(
    unsavedChange?.pageNumber ?? linkedPageNumber ?? item.current_page,
    pageCount,
  );

  const savePosition = (newPageNumber: number): Promise<boolean> =>
    write((transaction) => {
      transaction.update("libraryItems", itemId, {
        ...createReadingPosition(newPageNumber, pageCount),
        last_opened_at: transaction.now,
      });
      recordStudyActivity(store, transaction);
    });

  // A one-page item has no page to turn, so opening it completes it.
  const recordOpening = useEffectEvent(() =>
    item.page_count === 1
      ? savePosition(1)
      : write((transaction) =>
          transaction.update("libraryItems", itemId, { last_opened_at: transaction.now }),
        ),
  );
  useEffect(() => void recordOpening(), []);

  const changePage = async (
    newPageNumber: number,
    newTransition: PageTransition,
  ): Promise<void> => {
    const change = { pageNumber: clampPageNumber(newPageNumber, pageCount) };
    if (change.pageNumber === pageNumber) return;
    setUnsavedChange(change);
    setTransition(newTransition);
    if (linkedPageNumber !== undefined) navigation.setParams({ page: undefined });

    const isSaved = await savePosition(change.pageNumber);
    if (isSaved) setUnsavedChange((latest) => (latest === change ? undefined : latest));
  };

  const turnPage = (side: Side): void =>
    void changePage(getAdjacentPageNumber(pageNumber, side, nextPageSide), { entrySide: side });

  const jumpToPage = (newPageNumber: number): void => {
    const isReturning = newPageNumber === transition.returnPageNumber;
    void changePage(newPageNumber, isReturning ? {} : { returnPageNumber: pageNumber });
  };

  useKeyboardShortcuts({ ArrowLeft: () => turnPage("left"), ArrowRight: () => turnPage("right") });

  return { ...transition, pageNumber, pageCount, nextPageSide, turnPage, jumpToPage };
}
