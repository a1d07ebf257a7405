import { createBookmark } from "@/core/reader/bookmarks";
import type { Bookmark } from "@/core/records/types";
import { useRecords } from "@/src/hooks/useRecords";
import { useToast } from "@/src/hooks/useToast";
import { useWrite } from "@/src/hooks/useWrite";

type BookmarkControls = {
  /** In page order. */
  bookmarks: Bookmark[];
  addBookmark: (pageNumber: number) => Promise<boolean>;
  removeBookmark: (bookmark: Bookmark) => Promise<void>;
};

export function useBookmarks(itemId: string): BookmarkControls {
  const write = useWrite();
  const { showToast } = useToast();
  const bookmarks = useRecords("bookmarks")
    .filter((bookmark) => bookmark.item_id === itemId)
    .sort((a, b) => a.page_no - b.page_no);

  const addBookmark = (pageNumber: number, note: string | null = null): Promise<boolean> =>
    write((transaction) =>
      createBookmark(transaction, { item_id: itemId, page_no: pageNumber, note }),
    );

  const removeBookmark = async ({ id, page_no, note }: Bookmark): Promise<void> => {
    const isRemoved = await write((transaction) => transaction.delete("bookmarks", id));
    if (!isRemoved) return;
    showToast("Bookmark removed", { label: "Undo", onPress: () => addBookmark(page_no, note) });
  };

  return { bookmarks, addBookmark, removeBookmark };
}
