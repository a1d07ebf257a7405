import { subDays } from "date-fns/subDays";

import { getVideoProgress } from "@/core/video/progress";
import { getSampleVideoUrl, SAMPLE_VIDEOS } from "@/dev/video/sampleVideos";
import { createSampleVideoSite } from "@/dev/video/sampleVideoSite";
import { getRequiredSetting } from "@/functions/platform/settings";
import { runRecordTransaction } from "@/functions/sync/recordTransaction";
import { importVideo } from "@/functions/video/importVideo";

const WATCHED_MS = 24_000;

/** Imports the captioned video from the running sample site as partly watched, and returns its item id. */
export async function seedLesson(userId: string): Promise<string> {
  const link = getSampleVideoUrl(getRequiredSetting("SAMPLE_SITE_URL"), SAMPLE_VIDEOS.captioned);
  const input = { link, lang: "fr", captions: null } as const;
  const { item_id } = await importVideo([createSampleVideoSite()], userId, input);
  await runRecordTransaction(userId, (transaction) =>
    transaction.update("libraryItems", item_id, {
      created_at: subDays(transaction.now, 10).getTime(),
      last_opened_at: subDays(transaction.now, 1).getTime(),
      position_ms: WATCHED_MS,
      progress: getVideoProgress(WATCHED_MS, SAMPLE_VIDEOS.captioned.durationSeconds * 1000),
    }),
  );
  return item_id;
}
