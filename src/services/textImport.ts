import { z } from "zod";

import type { FunctionsClient } from "@/core/contracts/functionsClient";
import { MAX_TOKENIZE_TEXT_COUNT, tokenizeTextsContract } from "@/core/contracts/text";
import { isUnspacedLanguage, type LanguageCode } from "@/core/languages";
import { normalizePastedText } from "@/core/library/normalizePastedText";
import { paginateText } from "@/core/library/paginateText";
import { createId } from "@/src/storage/ids";
import type { LocalValue } from "@/src/storage/localValues";
import type { RecordStore } from "@/src/storage/RecordStore";

/** Items pasted on this device whose pages still need word boundaries from the server. */
export const UNTOKENIZED_ITEM_IDS: LocalValue<string[]> = {
  key: "untokenized-item-ids",
  schema: z.array(z.string()),
  defaultValue: [],
};

type TextImport = { title: string; text: string; lang: LanguageCode };

/** Stores pasted text as a library item with its pages, and returns the item's id. */
export async function importText(
  store: RecordStore,
  { title, text, lang }: TextImport,
): Promise<string> {
  const itemId = createId();
  const pageTexts = paginateText(normalizePastedText(text, lang), lang);
  // Loading the empty set keeps the new pages in memory, so the reader need not read them back.
  await store.loadChildRecords("textPages", itemId);

  return store.write((transaction) => {
    transaction.create("libraryItems", itemId, {
      kind: "text",
      title,
      lang,
      status: "ready",
      page_count: pageTexts.length,
      created_at: transaction.now,
    });
    pageTexts.forEach((pageText, index) => {
      transaction.create("textPages", createId(), {
        item_id: itemId,
        page_no: index + 1,
        text: pageText,
      });
    });
    if (isUnspacedLanguage(lang)) {
      transaction.setLocalValue(UNTOKENIZED_ITEM_IDS, [
        ...store.getLocalValue(UNTOKENIZED_ITEM_IDS),
        itemId,
      ]);
    }
    return itemId;
  });
}

/** Stores each batch as it arrives, so that an interrupted run resumes where it stopped. */
export async function tokenizeItemPages(
  store: RecordStore,
  api: FunctionsClient,
  itemId: string,
): Promise<void> {
  const lang = store.getRecord("libraryItems", itemId)?.lang;
  const pages = (await store.loadChildRecords("textPages", itemId))
    .filter((page) => page.tokens === null)
    .sort((a, b) => a.page_no - b.page_no);

  while (lang && pages.length > 0) {
    const batch = pages.splice(0, MAX_TOKENIZE_TEXT_COUNT);
    const { tokens } = await api.call(tokenizeTextsContract, {
      lang,
      texts: batch.map((page) => page.text),
    });
    await store.write((transaction) => {
      batch.forEach((page, index) =>
        transaction.update("textPages", page.id, { tokens: tokens[index] }),
      );
    });
  }

  await store.write((transaction) => {
    const remainingIds = store.getLocalValue(UNTOKENIZED_ITEM_IDS).filter((id) => id !== itemId);
    transaction.setLocalValue(UNTOKENIZED_ITEM_IDS, remainingIds);
  });
}
