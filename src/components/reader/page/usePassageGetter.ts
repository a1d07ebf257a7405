import type { LibraryItem, TextPage } from "@/core/records/types";
import type { Passage } from "@/core/words/selection";

/** Returns a getter that is stable while the position changes. A missing page has an empty text. */
export function usePassageGetter(
  { id: itemId, lang }: LibraryItem,
  pages: readonly TextPage[],
): (pageNumber: number) => Passage {
  "use memo";
  return (pageNumber) => {
    const page = pages.find(({ page_no }) => page_no === pageNumber);
    return {
      id: String(pageNumber),
      lang,
      text: page?.text ?? "",
      encodedTokens: page?.tokens ?? null,
      source: { source_item_id: itemId, source_position: pageNumber },
    };
  };
}
