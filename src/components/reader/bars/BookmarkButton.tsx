import { useEffect, useRef, useState, type ReactElement } from "react";

import { IconButton } from "@/src/components/ui/IconButton";
import { ModalOverlay } from "@/src/components/ui/ModalOverlay";
import { useToast } from "@/src/hooks/useToast";

import { BookmarkNotePanel } from "../sheets/BookmarkNotePanel";
import { useBookmarks } from "../useBookmarks";

type BookmarkButtonProps = { itemId: string; pageNumber: number };

export function BookmarkButton({ itemId, pageNumber }: BookmarkButtonProps): ReactElement {
  const { showToast } = useToast();
  const { bookmarks, addBookmark, removeBookmark } = useBookmarks(itemId);
  const [editedPageNumber, setEditedPageNumber] = useState<number>();
  const bookmark = bookmarks.find(({ page_no }) => page_no === pageNumber);
  const editedBookmark = bookmarks.find(({ page_no }) => page_no === editedPageNumber);

  // The toast's action opens this component's sheet, so the toast must not outlive it.
  const dismissToastRef = useRef<() => void>(undefined);
  useEffect(() => () => dismissToastRef.current?.(), []);

  const closeNote = (): void => setEditedPageNumber(undefined);
  const bookmarkPage = async (): Promise<void> => {
    const isAdded = await addBookmark(pageNumber);
    if (!isAdded) return;
    dismissToastRef.current = showToast("Bookmark added", {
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
        <ModalOverlay label="Bookmark note" justifyContent="flex-end" onClose={closeNote}>
          <BookmarkNotePanel bookmark={editedBookmark} onDone={closeNote} />
        </ModalOverlay>
      )}
    </>
  );
}
