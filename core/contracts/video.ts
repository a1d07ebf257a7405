import { z } from "zod";

import { languageCodeSchema } from "../languages";
import type { Contract } from "./contract";
import { idSchema } from "../records/fields";
import { cueSchema } from "../video/cues";

export const VIDEO_ERROR_CODES = [
  "video_link_invalid",
  "video_link_incomplete",
  "video_link_playlist",
  "video_link_channel",
  "video_link_unsupported",
  "video_no_captions",
  "video_other_languages",
  "video_private",
  "video_gone",
  "video_age_restricted",
  "video_restricted",
  "video_site_refused",
  "video_site_unreachable",
  "video_captions_too_large",
  "video_caption_file_invalid",
] as const;

export const MAX_LINK_TEXT_LENGTH = 2000;
export const MAX_CAPTION_FILE_SIZE = 2_000_000;

const linkInputSchema = z.object({
  /** A link as it was pasted, with or without text around it. */
  link: z.string().max(MAX_LINK_TEXT_LENGTH),
  lang: languageCodeSchema,
});

export const importVideoContract = {
  name: "importVideo",
  timeoutSeconds: 120,
  input: linkInputSchema.extend({
    /** The content of an SRT or WebVTT file, used instead of the site's captions. */
    captions: z.string().max(MAX_CAPTION_FILE_SIZE).nullable().default(null),
  }),
  output: z.discriminatedUnion("status", [
    z.object({ status: z.literal("added"), item_id: idSchema, cues: z.array(cueSchema) }),
    z.object({ status: z.literal("duplicate"), item_id: idSchema }),
  ]),
} satisfies Contract;

/** The browser extension's intake: the same import, without the cues in the response. */
export const addVideoLinkContract = {
  name: "addVideoLink",
  timeoutSeconds: importVideoContract.timeoutSeconds,
  input: linkInputSchema,
  output: z.object({ status: z.enum(["added", "duplicate"]), title: z.string() }),
} satisfies Contract;

/** Gives the extension, which holds no records, its default language. */
export const getTargetLanguageContract = {
  name: "getTargetLanguage",
  timeoutSeconds: 30,
  input: z.object({}),
  /** `lang` is null before onboarding. */
  output: z.object({ lang: languageCodeSchema.nullable() }),
} satisfies Contract;
