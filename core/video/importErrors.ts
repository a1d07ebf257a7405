import { AppError, getErrorCode, type ErrorCode } from "../errors";
import { LANGUAGE_CODES, type LanguageCode } from "../languages";

const MISSING_CAPTIONS_CODES: ErrorCode[] = [
  "video_site_refused",
  "video_no_captions",
  "video_other_languages",
  "video_captions_too_large",
  "video_caption_file_invalid",
];

export function createOtherLanguagesError(
  lang: LanguageCode,
  availableLanguages: LanguageCode[],
): AppError {
  return new AppError("video_other_languages", { lang, available: availableLanguages.join(",") });
}

/** Returns the languages that a `video_other_languages` error offers; none for other errors. */
export function getAvailableLanguages(error: unknown): LanguageCode[] {
  if (!(error instanceof AppError) || error.code !== "video_other_languages") return [];
  const codes = String(error.params.available).split(",");
  return LANGUAGE_CODES.filter((lang) => codes.includes(lang));
}

/** Whether the import that failed with `error` could succeed with the learner's own caption file. */
export function canRetryWithCaptionFile(error: unknown): boolean {
  return MISSING_CAPTIONS_CODES.includes(getErrorCode(error));
}
