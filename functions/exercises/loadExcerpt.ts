import { selectExcerpt } from "@/core/exercises/sourceText";
import type { LibraryItem } from "@/core/records/types";
import { queryRecords } from "@/functions/sync/recordQueries";

// Wider than an excerpt, because pages can be blank and a video can be silent for minutes.
const PAGE_WINDOW = { lookBehindCount: 10, limit: 24 };
const CUE_WINDOW = { lookBehindMs: 300_000, limit: 400 };

async function loadPageExcerpt(userId: string, item: LibraryItem): Promise<string> {
  const pages = await queryRecords(userId, "textPages", (query) =>
    query
      .where("item_id", "==", item.id)
      .orderBy("page_no")
      .startAt(item.current_page - PAGE_WINDOW.lookBehindCount)
      .limit(PAGE_WINDOW.limit),
  );
  const currentIndex = pages.findLastIndex(({ page_no }) => page_no <= item.current_page);
  const texts = pages.map(({ text }) => text);
  return selectExcerpt(texts, Math.max(0, currentIndex)).join("\n");
}

async function loadCueExcerpt(userId: string, item: LibraryItem): Promise<string> {
  const cues = await queryRecords(userId, "transcriptCues", (query) =>
    query
      .where("item_id", "==", item.id)
      .orderBy("start_ms")
      .startAt(item.position_ms - CUE_WINDOW.lookBehindMs)
      .limit(CUE_WINDOW.limit),
  );
  const currentIndex = cues.findLastIndex(({ start_ms }) => start_ms <= item.position_ms);
  const texts = cues.map(({ text }) => text);
  return selectExcerpt(texts, Math.max(0, currentIndex)).join("\n");
}

/** Loads the text around the learner's current page or playback position. */
export function loadExcerpt(userId: string, item: LibraryItem): Promise<string> {
  return item.kind === "video" ? loadCueExcerpt(userId, item) : loadPageExcerpt(userId, item);
}
