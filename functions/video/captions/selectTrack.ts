import { AppError } from "@/core/errors";
import { LANGUAGE_CODES, type LanguageCode } from "@/core/languages";
import { createOtherLanguagesError } from "@/core/video/importErrors";
import type { CaptionTrack } from "@/functions/video/VideoSite";

function findTrack(tracks: CaptionTrack[], lang: LanguageCode): CaptionTrack | undefined {
  const matches = tracks.filter(
    ({ languageTag }) => languageTag.toLowerCase().split("-")[0] === lang,
  );
  return matches.find(({ isAutomatic }) => !isAutomatic) ?? matches.at(0);
}

/** Selects the track in `lang`, of any region or script, preferring a manual to an automatic one. */
export function selectTrack(tracks: CaptionTrack[], lang: LanguageCode): CaptionTrack {
  if (tracks.length === 0) throw new AppError("video_no_captions");
  const track = findTrack(tracks, lang);
  if (track) return track;

  const availableLanguages = LANGUAGE_CODES.filter((code) => findTrack(tracks, code));
  throw createOtherLanguagesError(lang, availableLanguages);
}
