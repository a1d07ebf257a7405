import { randomUUID } from "node:crypto";

import type { LanguageCode } from "@/core/languages";
import { MAX_TITLE_LENGTH } from "@/core/records/library";
import { truncateText } from "@/core/text/characters";
import type { Cue } from "@/core/video/cues";
import { queryRecords } from "@/functions/sync/recordQueries";
import { runRecordTransaction } from "@/functions/sync/recordTransaction";
import { createEncodedTokens } from "@/functions/text/tokenize";

import type { Video } from "./VideoSite";

type AddedLesson = { status: "added"; item_id: string; title: string; cues: Cue[] };
type DuplicateLesson = { status: "duplicate"; item_id: string; title: string };
export type ImportResult = AddedLesson | DuplicateLesson;

export async function findDuplicateLesson(
  userId: string,
  videoUrl: string,
): Promise<DuplicateLesson | undefined> {
  const items = await queryRecords(userId, "libraryItems", (query) =>
    query.where("source_url", "==", videoUrl).limit(1),
  );
  const item = items.at(0);
  return item && { status: "duplicate", item_id: item.id, title: item.title };
}

/** Saves the item and its cues atomically, unless a concurrent import saved the video first. */
export async function saveLesson(
  userId: string,
  video: Video,
  lang: LanguageCode,
  cues: Cue[],
): Promise<ImportResult> {
  const itemId = randomUUID();
  const title = truncateText(video.title?.trim() || video.url, MAX_TITLE_LENGTH);
  const tokens = await Promise.all(cues.map(({ text }) => createEncodedTokens(text, lang)));
  let duplicate: DuplicateLesson | undefined;

  await runRecordTransaction(userId, async (transaction) => {
    duplicate = await findDuplicateLesson(userId, video.url);
    if (duplicate) return;

    transaction.create("libraryItems", itemId, {
      kind: "video",
      status: "ready",
      title,
      lang,
      source_url: video.url,
      playback: video.playback && JSON.stringify(video.playback),
      duration_ms: video.durationMs || cues[cues.length - 1].end_ms,
      created_at: transaction.now,
    });
    cues.forEach((cue, index) => {
      const fields = { ...cue, item_id: itemId, tokens: tokens[index] };
      transaction.create("transcriptCues", randomUUID(), fields);
    });
  });
  return duplicate ?? { status: "added", item_id: itemId, title, cues };
}
