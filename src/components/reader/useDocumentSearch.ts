import { useState } from "react";

import type { PageRange } from "@/core/reader/search";
import type { TextRange } from "@/core/text/ranges";

export type DocumentSearch = {
  /** Kept while the search panel is closed, so that reopening it lists the other matches. */
  query: string;
  /** The chosen match, until its page is left. */
  matchRange: TextRange | undefined;
  setQuery: (query: string) => void;
  highlightMatch: (match: PageRange) => void;
};

export function useDocumentSearch(pageNumber: number): DocumentSearch {
  const [query, setQuery] = useState("");
  const [match, setMatch] = useState<PageRange>();
  if (match && match.pageNumber !== pageNumber) setMatch(undefined);

  return { query, matchRange: match?.range, setQuery, highlightMatch: setMatch };
}
