import { supportsVerticalText } from "@/core/languages";
import { sortItemsByRecency } from "@/core/library/items";
import type { ReaderTheme } from "@/core/records/library";
import type { LibraryItem } from "@/core/records/types";

export type ReaderSettings = { theme: ReaderTheme } & Pick<
  LibraryItem,
  "font_size" | "vertical" | "show_readings" | "mark_saved_words"
>;

export function hasOwnSettings(item: LibraryItem): boolean {
  return item.theme !== null;
}

/** Returns the item's own settings or, for a new item, those of the item opened last. */
export function getReaderSettings(
  item: LibraryItem,
  libraryItems: readonly LibraryItem[],
  defaultTheme: ReaderTheme,
): ReaderSettings {
  const candidates = hasOwnSettings(item)
    ? [item]
    : sortItemsByRecency(libraryItems.filter(hasOwnSettings));
  const source = candidates.at(0) ?? item;
  // Vertical text and readings are choices about one script, so they stay within a language.
  const sameLanguageSource = candidates.find(({ lang }) => lang === item.lang) ?? item;

  return {
    theme: source.theme ?? defaultTheme,
    font_size: source.font_size,
    mark_saved_words: source.mark_saved_words,
    vertical: sameLanguageSource.vertical && supportsVerticalText(item.lang),
    show_readings: sameLanguageSource.show_readings,
  };
}
