import { z } from "zod";

import { formalitySchema } from "../formality";
import { languageCodeSchema } from "../languages";
import { levelSchema } from "../levels";
import { nativeLanguageCodeSchema } from "../nativeLanguages";
import type { Contract, ContractInput } from "./contract";
import { MAX_STORED_TEXT_LENGTH, MAX_TOPIC_LENGTH } from "../records/conversation";
import { idSchema, timestampSchema } from "../records/fields";
import { collectionRecordsSchema } from "../records/validation";
import { MAX_TERM_LENGTH } from "../records/word";

export const TUTOR_ERROR_CODES = [
  "ai_unavailable",
  "ai_request_rejected",
  "ai_invalid_response",
  "allowance_exceeded",
  "message_too_long",
  "audio_too_long",
  "no_speech",
  "transcription_failed",
] as const;

export const MAX_MESSAGE_CHARACTERS = 1000;
export const MAX_AUDIO_DURATION_MS = 60_000;
/** The model sees this many messages, the new turn included. */
export const CONTEXT_MESSAGE_COUNT = 20;
export const MAX_SOURCE_EXCERPT_LENGTH = 1500;

/** Sent by the device, so that the model can start without waiting for Firestore reads. */
const conversationContextShape = {
  lang: languageCodeSchema,
  native_lang: nativeLanguageCodeSchema,
  level: levelSchema,
  formality: formalitySchema,
  topic: z.string().max(MAX_TOPIC_LENGTH).nullable(),
  /** Text of the library item that the conversation is about. */
  source_excerpt: z.string().max(MAX_SOURCE_EXCERPT_LENGTH).nullable(),
  due_terms: z.array(z.string().max(MAX_TERM_LENGTH)).max(8),
  weak_pattern_keys: z.array(z.string().max(64)).max(3),
  /** The messages before the new turn, oldest first. */
  history: z
    .array(
      z.object({
        role: z.enum(["user", "assistant"]),
        text: z.string().max(MAX_STORED_TEXT_LENGTH),
      }),
    )
    .max(CONTEXT_MESSAGE_COUNT),
};

/**
 * Stores the learner's turn, its analysis and the reply. The conversation must have been synced;
 * the turn need not be. Repeating a call does only what is still missing, such as a failed analysis.
 */
export const chatContract = {
  name: "chat",
  timeoutSeconds: 90,
  input: z.object({
    ...conversationContextShape,
    conversation_id: idSchema,
    /** Null asks the partner to open the conversation, which also gives it a title. */
    turn: z
      .object({
        id: idSchema,
        /** More than `MAX_MESSAGE_CHARACTERS` is refused with `message_too_long`. */
        text: z.string().trim().min(1),
        is_spoken: z.boolean(),
        /** The reply is stored with this time plus 1, so that it sorts before queued turns. */
        created_at: timestampSchema,
      })
      .nullable(),
  }),
  chunk: z.discriminatedUnion("type", [
    /** The whole reply so far. */
    z.object({ type: z.literal("reply_text"), text: z.string() }),
    /** The reply or the analysis, as soon as it is stored. */
    z.object({ type: z.literal("records"), records: collectionRecordsSchema }),
  ]),
  output: z.object({ records: collectionRecordsSchema }),
} satisfies Contract;

export const suggestRepliesContract = {
  name: "suggestReplies",
  timeoutSeconds: 60,
  input: z.object(conversationContextShape),
  output: z.object({
    suggestions: z.array(z.object({ text: z.string(), translation: z.string() })),
  }),
} satisfies Contract;

export const transcribeContract = {
  name: "transcribe",
  timeoutSeconds: 90,
  input: z.object({
    lang: languageCodeSchema,
    audio_base64: z.base64().max(4_000_000),
    /** Such as `audio/mp4` or `audio/webm;codecs=opus`. */
    mime_type: z.string().max(100),
  }),
  output: z.object({ text: z.string() }),
} satisfies Contract;

export type ConversationContext = ContractInput<typeof suggestRepliesContract>;
export type ChatInput = ContractInput<typeof chatContract>;
export type ChatTurn = NonNullable<ChatInput["turn"]>;
