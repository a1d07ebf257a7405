import { deriveId } from "@/core/records/ids";
import type { Fields } from "@/core/records/types";
import type { ChangeRecorder } from "@/core/sync/ChangeRecorder";

/** A page has one bookmark, even when two offline devices both add it. */
export function createBookmark(
  transaction: ChangeRecorder,
  { item_id, page_no, note }: Omit<Fields<"bookmarks">, "created_at">,
): void {
  const id = deriveId("bookmark", item_id, page_no);
  transaction.create("bookmarks", id, { item_id, page_no, note, created_at: transaction.now });
}
