import { afterAll, beforeAll, expect, test } from "vitest";

import { lookUpWordContract, translateSentenceContract } from "@/core/contracts/dictionary";
import { loadAllowance } from "@/functions/ai/allowance";
import { startModelServer } from "@/test/doubles/modelServer";
import { createClient, createLearner, toReleaseContract } from "@/test/harness/learner";

const LOOKUP_REQUEST = {
  lang: "es",
  native_lang: "de",
  term: "bajaba",
  example: 'Dijo: "bajaba".',
};
const MODEL_MEANING = {
  base_form: "bajar",
  grammar_note: "Verb, Imperfekt",
  translation: " ging hinunter ",
  definition: "",
  reading: "",
};

let model;
let learner;
let api;

beforeAll(async () => {
  model = await startModelServer();
  learner = await createLearner();
  ({ api } = await learner.createSignedInClient());
});

afterAll(() => model.close());

function lookUpWord(modelMeaning, request = LOOKUP_REQUEST) {
  model.setResponses("word_lookup", { json: modelMeaning });
  return api.call(toReleaseContract(lookUpWordContract), request);
}

function translateSentence(translation) {
  model.setResponses("sentence_translation", { json: { translation } });
  const request = { lang: "es", native_lang: "de", text: "Llueve." };
  return api.call(toReleaseContract(translateSentenceContract), request);
}

test("a look-up returns the model's meaning, with null for its empty fields", async () => {
  expect((await lookUpWord(MODEL_MEANING)).meaning).toEqual({
    translation: "ging hinunter",
    base_form: "bajar",
    grammar_note: "Verb, Imperfekt",
    definition: null,
    reading: null,
  });
});

test("the model gets both languages, and the learner's text as quoted data", async () => {
  await lookUpWord(MODEL_MEANING);

  const [systemMessage, userMessage] = model.getRequests("word_lookup").at(-1).body.messages;
  expect(systemMessage.content).toContain("Spanish for speakers of German");
  expect(userMessage.content).toBe('Sentence: "Dijo: \\"bajaba\\"."\nTerm: "bajaba"');
});

test("a term that the model does not know has no meaning", async () => {
  expect(await lookUpWord({ ...MODEL_MEANING, translation: "" })).toEqual({ meaning: null });
});

test("an overlong field is cut to what a word can store", async () => {
  const { meaning } = await lookUpWord({ ...MODEL_MEANING, grammar_note: "x".repeat(300) });

  expect(meaning.grammar_note).toHaveLength(200);
});

test("a sentence is translated", async () => {
  expect(await translateSentence("Es regnet.")).toEqual({ translation: "Es regnet." });
});

test("an empty sentence translation is an error", async () => {
  await expect(translateSentence(" ")).rejects.toMatchObject({ code: "ai_invalid_response" });
});

test("a look-up and a translation each count as one AI call", async () => {
  const { usedCount } = await loadAllowance(learner.userId);

  await lookUpWord(MODEL_MEANING);
  await translateSentence("Es regnet.");

  expect((await loadAllowance(learner.userId)).usedCount).toBe(usedCount + 2);
});

test("an overlong term is refused", async () => {
  const lookup = lookUpWord(MODEL_MEANING, { ...LOOKUP_REQUEST, term: "a".repeat(201) });

  await expect(lookup).rejects.toMatchObject({ code: "invalid_input" });
});

test("a signed-out caller is refused", async () => {
  const lookup = createClient().api.call(lookUpWordContract, LOOKUP_REQUEST);

  await expect(lookup).rejects.toMatchObject({ code: "unauthenticated" });
});
