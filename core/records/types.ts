import type { z } from "zod";

import type { CollectionName, FIELD_SCHEMAS } from "./collections";

export type Fields<C extends CollectionName> = z.output<(typeof FIELD_SCHEMAS)[C]>;

/** The fields of a new record, where those with a default may be omitted. */
export type NewFields<C extends CollectionName> = z.input<(typeof FIELD_SCHEMAS)[C]>;

type RecordMetadata = {
  id: string;
  user_id: string;
  updated_at: number;
  /** The time of the last update of each field. Fields unchanged since creation are absent. */
  field_times: Record<string, number>;
  /** The user's sync counter when the server last wrote the record; 0 before the first sync. */
  revision: number;
};

export type LiveRecord<C extends CollectionName> = RecordMetadata & { deleted: false } & Fields<C>;

/** A record of any collection, or the tombstone of one. Only storage and sync handle these. */
export type StoredRecord = RecordMetadata & { deleted: boolean } & Record<string, unknown>;

export type CollectionRecord = { collection: CollectionName; record: StoredRecord };

export type Profile = LiveRecord<"profiles">;
export type Conversation = LiveRecord<"conversations">;
export type Message = LiveRecord<"messages">;
export type GrammarPattern = LiveRecord<"grammarPatterns">;
export type LibraryItem = LiveRecord<"libraryItems">;
export type TranscriptCue = LiveRecord<"transcriptCues">;
export type TextPage = LiveRecord<"textPages">;
export type Bookmark = LiveRecord<"bookmarks">;
export type Word = LiveRecord<"words">;
export type ExerciseSet = LiveRecord<"exerciseSets">;
export type ExerciseAttempt = LiveRecord<"exerciseAttempts">;
