import type { ContractInput } from "@/core/contracts/contract";
import type { importVideoContract } from "@/core/contracts/video";
import { AppError } from "@/core/errors";
import { MAX_CUE_COUNT } from "@/core/video/cues";
import { parseVideoLink } from "@/core/video/links/parseVideoLink";

import { fetchCues, fetchVideoOrFallback, parseCaptionFile } from "./lessonContent";
import { findDuplicateLesson, saveLesson, type ImportResult } from "./lessonRecords";
import type { VideoSite } from "./VideoSite";

/** Turns a link into a ready library item. Nothing is saved if it rejects. */
export async function importVideo(
  sites: VideoSite[],
  userId: string,
  { link: linkText, lang, captions }: ContractInput<typeof importVideoContract>,
): Promise<ImportResult> {
  const { link, errorCode } = parseVideoLink(linkText);
  if (!link) throw new AppError(errorCode);
  const site = sites.find(({ acceptsLink }) => acceptsLink(link));
  if (!site) throw new AppError("video_link_unsupported");

  const duplicateByLink = await findDuplicateLesson(userId, link.url);
  if (duplicateByLink) return duplicateByLink;

  const hasCaptionFile = captions !== null;
  const video = await (hasCaptionFile ? fetchVideoOrFallback(site, link) : site.fetchVideo(link));
  // A video can have several ids, and only its site knows the canonical one.
  const duplicateByVideo = await findDuplicateLesson(userId, video.url);
  if (duplicateByVideo) return duplicateByVideo;

  const cues = await (hasCaptionFile ? parseCaptionFile(captions) : fetchCues(site, video, lang));
  if (cues.length > MAX_CUE_COUNT) throw new AppError("video_captions_too_large");
  return saveLesson(userId, video, lang, cues);
}
