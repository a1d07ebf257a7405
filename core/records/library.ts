import { z } from "zod";

import { languageCodeSchema } from "../languages";
import {
  counterSchema,
  createOptionalTextSchema,
  encodedTokensSchema,
  idSchema,
  timestampSchema,
} from "./fields";

export const MAX_TITLE_LENGTH = 200;
export const MAX_PAGE_LENGTH = 30_000;
export const MAX_CUE_LENGTH = 2000;
export const MAX_BOOKMARK_NOTE_LENGTH = 500;
export const FONT_SIZE = { min: 12, max: 32, step: 2, default: 18 } as const;

export const READER_THEMES = ["light", "dark", "sepia", "cream"] as const;
export type ReaderTheme = (typeof READER_THEMES)[number];

export const ITEM_KINDS = ["video", "pdf", "text"] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

const pageNumberSchema = z.int().positive();

export const libraryItemFieldsSchema = z.strictObject({
  kind: z.enum(ITEM_KINDS),
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  lang: languageCodeSchema,
  status: z.enum(["processing", "ready", "failed"]),
  /** The error code behind `status: "failed"`. */
  failure_code: createOptionalTextSchema(64),
  progress: z.number().min(0).max(1).default(0),
  last_opened_at: timestampSchema.nullable().default(null),
  created_at: timestampSchema,

  // Documents
  file_key: createOptionalTextSchema(200),
  page_count: pageNumberSchema.nullable().default(null),
  /** 1-based; 0 until the first page turn. */
  current_page: counterSchema,
  /** Null until the item has reader settings of its own. */
  theme: z.enum(READER_THEMES).nullable().default(null),
  font_size: z
    .int()
    .min(FONT_SIZE.min)
    .max(FONT_SIZE.max)
    .multipleOf(FONT_SIZE.step)
    .default(FONT_SIZE.default),
  vertical: z.boolean().default(false),
  show_readings: z.boolean().default(false),
  mark_saved_words: z.boolean().default(true),

  // Videos
  source_url: createOptionalTextSchema(2000),
  /** JSON that tells the player what to play. */
  playback: createOptionalTextSchema(8000),
  duration_ms: z.int().nonnegative().nullable().default(null),
  position_ms: counterSchema,
});

export const transcriptCueFieldsSchema = z.strictObject({
  item_id: idSchema,
  start_ms: z.int().nonnegative(),
  end_ms: z.int().nonnegative(),
  text: z.string().max(MAX_CUE_LENGTH),
  tokens: encodedTokensSchema,
});

export const textPageFieldsSchema = z.strictObject({
  item_id: idSchema,
  page_no: pageNumberSchema,
  /** Paragraphs are separated by a blank line; a single line break is kept as written. */
  text: z.string().max(MAX_PAGE_LENGTH),
  tokens: encodedTokensSchema,
});

export const bookmarkFieldsSchema = z.strictObject({
  item_id: idSchema,
  page_no: pageNumberSchema,
  note: createOptionalTextSchema(MAX_BOOKMARK_NOTE_LENGTH),
  created_at: timestampSchema,
});
