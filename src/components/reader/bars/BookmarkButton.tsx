import { useState, type ReactElement } from "react";

import { IconButton } from "@/src/components/ui/IconButton";
import { useToast } from "@/src/hooks/useToast";

import { BookmarkNoteSheet } from "../sheets/BookmarkNoteSheet";
import { useBookmarks } from "../useBookmarks";

type BookmarkButtonProps = { itemId: string; pageNumber: number };

export function BookmarkButton({ itemId, pageNumber }: BookmarkButtonProps): ReactElement {
  const { showToast } = useToast();
  const { bookmarks, addBookmark, removeBookmark } = useBookmarks(itemId);
  const [editedPageNumber, setEditedPageNumber] = useState<number>();
  const bookmark = bookmarks.find(({ page_no }) => page_no === pageNumber);
  const editedBookmark = bookmarks.find(({ page_no }) => page_no === editedPageNumber);

  const bookmarkPage = async (): Promise<void> => {
    const isAdded = await addBookmark(pageNumber);
    if (!isAdded) return;
    showToast("Bookmark added", {
      label: "Add note",
      onPress: () => setEditedPageNumber(pageNumber),
    });
  };

  return (
    <>
      <IconButton
        icon="bookmark"
        label={bookmark ? "Remove bookmark" : "Add bookmark"}
        color={bookmark ? "ink" : "muted"}
        isOutlined={!bookmark}
        onPress={bookmark ? () => removeBookmark(bookmark) : bookmarkPage}
      />
      {editedBookmark && (
        <BookmarkNoteSheet
          bookmark={editedBookmark}
          onClose={() => setEditedPageNumber(undefined)}
        />
      )}
    </>
  );
}
