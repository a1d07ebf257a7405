import { millisecondsInDay } from "date-fns/constants";

import { createBookmark } from "@/core/reader/bookmarks";
import { createReadingPosition } from "@/core/reader/position";
import type { ReaderSettings } from "@/core/reader/settings";
import { deriveId } from "@/core/records/ids";
import { readSamplePages, SAMPLE_DOCUMENTS, type SampleName } from "@/dev/samples/sampleDocuments";
import { SAMPLE_PDF_FILE_KEY } from "@/dev/samples/samplePdf";
import { runRecordTransaction } from "@/functions/sync/recordTransaction";
import { createEncodedTokens } from "@/functions/text/tokenize";

type ReadingHistory = {
  name: SampleName;
  importedDaysAgo: number;
  openedDaysAgo?: number;
  pageNumber?: number;
  settings?: Partial<ReaderSettings>;
  bookmarks?: { page_no: number; note: string | null }[];
};

const READING_HISTORIES: ReadingHistory[] = [
  {
    name: "pdf",
    importedDaysAgo: 20,
    openedDaysAgo: 0.5,
    pageNumber: 5,
    settings: { theme: "sepia" },
    bookmarks: [
      { page_no: 3, note: "Preterite and imperfect side by side" },
      { page_no: 5, note: null },
    ],
  },
  {
    name: "es",
    importedDaysAgo: 30,
    openedDaysAgo: 21,
    pageNumber: 3,
    settings: { theme: "light" },
  },
  {
    name: "ja",
    importedDaysAgo: 9,
    openedDaysAgo: 2,
    pageNumber: 2,
    settings: { theme: "cream", font_size: 20, vertical: true, show_readings: true },
    bookmarks: [{ page_no: 1, note: "〜てから: after doing" }],
  },
  { name: "ko", importedDaysAgo: 8, openedDaysAgo: 4, pageNumber: 1, settings: { theme: "dark" } },
  {
    name: "zh",
    importedDaysAgo: 7,
    openedDaysAgo: 5,
    pageNumber: 1,
    settings: { theme: "light", font_size: 22, show_readings: true },
  },
  { name: "ar", importedDaysAgo: 6 },
  { name: "en", importedDaysAgo: 14 },
];

export function deriveSampleItemId(userId: string, name: SampleName): string {
  return deriveId("sampleItem", userId, name);
}

async function seedItem(userId: string, history: ReadingHistory): Promise<void> {
  const {
    name,
    importedDaysAgo,
    openedDaysAgo,
    pageNumber = 0,
    settings,
    bookmarks = [],
  } = history;
  const { kind, lang, title } = SAMPLE_DOCUMENTS[name];
  const itemId = deriveSampleItemId(userId, name);
  const pageTexts = await readSamplePages(name);
  const pageTokens = await Promise.all(pageTexts.map((text) => createEncodedTokens(text, lang)));

  await runRecordTransaction(userId, (transaction) => {
    const getPastTime = (daysAgo: number): number => transaction.now - daysAgo * millisecondsInDay;
    transaction.create("libraryItems", itemId, {
      kind,
      lang,
      title,
      status: "ready",
      file_key: kind === "pdf" ? SAMPLE_PDF_FILE_KEY : null,
      page_count: pageTexts.length,
      created_at: getPastTime(importedDaysAgo),
      last_opened_at: openedDaysAgo ? getPastTime(openedDaysAgo) : null,
      ...createReadingPosition(pageNumber, pageTexts.length),
      ...settings,
    });
    pageTexts.forEach((text, index) => {
      const page = { item_id: itemId, page_no: index + 1, text, tokens: pageTokens[index] };
      transaction.create("textPages", deriveId("samplePage", itemId, index), page);
    });
    for (const bookmark of bookmarks) createBookmark(transaction, { item_id: itemId, ...bookmark });
  });
}

export async function seedLibrary(userId: string): Promise<void> {
  for (const history of READING_HISTORIES) await seedItem(userId, history);
}
