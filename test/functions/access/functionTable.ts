import { randomUUID } from "node:crypto";

import { readRecordingFixture } from "@/test/fixtures/recordings";
import { SAMPLE_SITE_URL } from "@/test/harness/environment";

export const LEARNER_TEXT = "mi secreto inconfesable";

export const PUBLIC_FUNCTION_NAMES = ["requestSignInCode", "signInWithCode", "getAccountStatus"];

const LANGUAGES = { lang: "es", native_lang: "en" };
const BASE64_TEXT = Buffer.from(LEARNER_TEXT).toString("base64");
const BASE64_AUDIO = readRecordingFixture().toString("base64");
const VIDEO_INPUT = { lang: "es", link: `${SAMPLE_SITE_URL}/w/1` };
const CONVERSATION_CONTEXT = {
  ...LANGUAGES,
  level: "B1",
  formality: "polite",
  topic: LEARNER_TEXT,
  source_excerpt: LEARNER_TEXT,
  due_terms: [LEARNER_TEXT],
  weak_pattern_keys: ["ser_estar"],
  history: [{ role: "user", text: LEARNER_TEXT }],
};

/** Returns a valid input for every function, with every field set, that names the given ids. */
export function createInputsByFunction({
  userId = randomUUID(),
  callerId = userId,
  email = `${randomUUID()}@example.com`,
  conversationId = randomUUID(),
  itemId = randomUUID(),
  code = "000000",
} = {}) {
  const turn = { id: randomUUID(), text: LEARNER_TEXT, is_spoken: false, created_at: Date.now() };
  const change = {
    kind: "update",
    collection: "libraryItems",
    id: itemId,
    time: Date.now(),
    fields: { title: LEARNER_TEXT },
  };

  return {
    requestSignInCode: { email },
    signInWithCode: { email, code, new_password: LEARNER_TEXT },
    confirmEmail: { code },
    deleteAccount: {},
    getAccountStatus: { user_id: userId },
    getAllowance: {},
    sync: {
      user_id: callerId,
      entries: [{ writer_id: randomUUID(), sequence: 1, change }],
      cursors: { words: 0 },
    },
    chat: { ...CONVERSATION_CONTEXT, conversation_id: conversationId, turn },
    suggestReplies: CONVERSATION_CONTEXT,
    transcribe: { lang: "es", audio_base64: BASE64_AUDIO, mime_type: "audio/mp4" },
    lookUpWord: { ...LANGUAGES, term: LEARNER_TEXT, example: LEARNER_TEXT },
    translateSentence: { ...LANGUAGES, text: LEARNER_TEXT },
    tokenizeTexts: { lang: "es", texts: [LEARNER_TEXT] },
    uploadPdfPart: { item_id: itemId, offset: 0, base64: BASE64_TEXT },
    processPdf: {
      item_id: itemId,
      lang: "es",
      file_name: LEARNER_TEXT,
      byte_count: LEARNER_TEXT.length,
    },
    cancelPdfImport: { item_id: itemId },
    expirePdfImport: { item_id: itemId },
    importVideo: { ...VIDEO_INPUT, captions: `WEBVTT\n\n00:00.000 --> 00:01.000\n${LEARNER_TEXT}` },
    addVideoLink: VIDEO_INPUT,
    getTargetLanguage: {},
    generateExercises: { source: { kind: "item", id: itemId }, types: ["reading_comp"] },
  };
}

export const FUNCTION_NAMES = Object.keys(createInputsByFunction());
