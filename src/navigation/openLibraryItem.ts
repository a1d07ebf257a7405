import type { LibraryItem } from "@/core/records/types";

import type { AppNavigation } from "./useAppNavigation";

/** Opens an item at `position` (a page number, or a time in milliseconds), else where it was left. */
export function openLibraryItem(
  navigation: AppNavigation,
  item: LibraryItem,
  position?: number,
): void {
  if (item.kind === "video") {
    navigation.navigate("Lesson", { itemId: item.id, startMs: position });
  } else {
    navigation.navigate("Reader", { itemId: item.id, page: position });
  }
}
