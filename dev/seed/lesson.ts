import { getSampleVideoUrl, SAMPLE_VIDEOS } from "@/dev/video/sampleVideos";
import { createSampleVideoSite } from "@/dev/video/sampleVideoSite";
import { getRequiredSetting } from "@/functions/platform/settings";
import { importVideo } from "@/functions/video/importVideo";

/** Imports the captioned video from the running sample site, and returns its item id. */
export async function seedLesson(userId: string): Promise<string> {
  const link = getSampleVideoUrl(getRequiredSetting("SAMPLE_SITE_URL"), SAMPLE_VIDEOS.captioned);
  const input = { link, lang: "fr", captions: null } as const;
  const { item_id } = await importVideo([createSampleVideoSite()], userId, input);
  return item_id;
}
