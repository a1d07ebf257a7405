import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { LanguageCode } from "@/core/languages";
import { createPageSnippet } from "@/core/reader/snippets";
import type { Bookmark, TextPage } from "@/core/records/types";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { IconButton } from "@/src/components/ui/IconButton";
import { SheetContent } from "@/src/components/ui/Sheet";

import { useBookmarks } from "../useBookmarks";
import { BookmarkNotePanel } from "./BookmarkNotePanel";
import { SnippetRow } from "./SnippetRow";

type BookmarksPanelProps = {
  itemId: string;
  lang: LanguageCode;
  pages: readonly TextPage[];
  onSelect: (pageNumber: number) => void;
};

export function BookmarksPanel({
  itemId,
  lang,
  pages,
  onSelect,
}: BookmarksPanelProps): ReactElement {
  const { bookmarks, removeBookmark } = useBookmarks(itemId);
  const [editedBookmark, setEditedBookmark] = useState<Bookmark>();
  const textByPageNumber = new Map(pages.map((page) => [page.page_no, page.text]));

  if (editedBookmark) {
    return (
      <BookmarkNotePanel bookmark={editedBookmark} onDone={() => setEditedBookmark(undefined)} />
    );
  }
  return (
    <SheetContent title="Bookmarks" hasRows>
      {bookmarks.length === 0 && (
        <EmptyState
          icon="bookmark"
          title="No bookmarks yet"
          message="Tap the bookmark at the top of a page to find that page here."
        />
      )}
      {bookmarks.map((bookmark) => (
        <View key={bookmark.id} style={styles.row}>
          <SnippetRow
            pageNumber={bookmark.page_no}
            lang={lang}
            note={bookmark.note}
            onPress={() => onSelect(bookmark.page_no)}
            style={styles.snippet}
          >
            {createPageSnippet(textByPageNumber.get(bookmark.page_no) ?? "")}
          </SnippetRow>
          <IconButton
            icon="pen"
            label={`Edit note on page ${bookmark.page_no}`}
            color="muted"
            onPress={() => setEditedBookmark(bookmark)}
          />
          <IconButton
            icon="trash-alt"
            label={`Remove bookmark on page ${bookmark.page_no}`}
            color="muted"
            isOutlined
            onPress={() => removeBookmark(bookmark)}
          />
        </View>
      ))}
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: 4 },
  snippet: { flex: 1, paddingRight: 4 },
});
