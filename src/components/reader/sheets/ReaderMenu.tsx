import { useState, type ReactElement } from "react";

import type { PageRange } from "@/core/reader/search";
import type { LibraryItem, TextPage } from "@/core/records/types";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { ModalOverlay } from "@/src/components/ui/ModalOverlay";
import { SheetContent } from "@/src/components/ui/Sheet";

import type { DocumentSearch } from "../useDocumentSearch";
import { useOriginalPageAction, usePracticeActions } from "../useItemActions";
import type { Paging } from "../usePaging";
import { BookmarksPanel } from "./BookmarksPanel";
import { SearchPanel } from "./SearchPanel";

type ReaderMenuProps = {
  item: LibraryItem;
  pages: readonly TextPage[];
  paging: Paging;
  search: DocumentSearch;
  onClose: () => void;
};

/** Its panels share one modal, because iOS cannot present a modal while it dismisses another. */
export function ReaderMenu({
  item,
  pages,
  paging,
  search,
  onClose,
}: ReaderMenuProps): ReactElement {
  const [panelName, setPanelName] = useState<"Menu" | "Search" | "Bookmarks">("Menu");
  const originalPageAction = useOriginalPageAction(item, paging.pageNumber);
  const practiceActions = usePracticeActions(item.id);
  const navigationActions = originalPageAction
    ? [originalPageAction, ...practiceActions]
    : practiceActions;

  const openPage = (pageNumber: number): void => {
    onClose();
    paging.jumpToPage(pageNumber);
  };
  const openSearchResult = (result: PageRange): void => {
    search.highlightMatch(result);
    openPage(result.pageNumber);
  };

  return (
    <ModalOverlay label={panelName} justifyContent="flex-end" onClose={onClose}>
      {panelName === "Menu" && (
        <SheetContent title={item.title} hasRows>
          <MenuRow label="Search" icon="search" onPress={() => setPanelName("Search")} />
          <MenuRow label="Bookmarks" icon="bookmark" onPress={() => setPanelName("Bookmarks")} />
          {navigationActions.map((action) => (
            <MenuRow
              key={action.label}
              {...action}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            />
          ))}
        </SheetContent>
      )}
      {panelName === "Search" && (
        <SearchPanel
          lang={item.lang}
          pages={pages}
          query={search.query}
          onChangeQuery={search.setQuery}
          onSelect={openSearchResult}
          onClose={onClose}
        />
      )}
      {panelName === "Bookmarks" && (
        <BookmarksPanel itemId={item.id} lang={item.lang} pages={pages} onSelect={openPage} />
      )}
    </ModalOverlay>
  );
}
