import { describe, expect, it, vi } from "vitest";

import { FORMALITIES } from "@/core/formality";
import { LANGUAGE_CODES } from "@/core/languages";
import { findGrammarPattern } from "@/core/tutor/grammar";
import { RULE_SETS } from "@/dev/tutor/ruleSets";
import { getSampleSentences } from "@/dev/tutor/sampleSentences";
import { createStandInTutor } from "@/dev/tutor/standInTutor";
import { TUTOR_SCRIPTS } from "@/dev/tutor/tutorScripts";
import { detectRegister } from "@/scripts/eval/tutor/registerDetection";
import { CONVERSATION_CONTEXT, LEARNER_TURN } from "@/test/doubles/tutorFixtures";

const tutor = createStandInTutor();

function analyzeText(lang, text) {
  return tutor.analyzeTurn({ ...CONVERSATION_CONTEXT, lang }, { text, is_spoken: false });
}

function createContextAfter(partnerText, overrides = {}) {
  return {
    ...CONVERSATION_CONTEXT,
    history: [{ role: "assistant", text: partnerText }],
    ...overrides,
  };
}

describe.each(LANGUAGE_CODES)("the stand-in tutor in %s", (lang) => {
  it("corrects each sample sentence to one that it judges correct", async () => {
    for (const sentence of getSampleSentences(lang)) {
      const { correction } = await analyzeText(lang, sentence);
      expect((await analyzeText(lang, correction)).verdict, correction).toBe("correct");
    }
  });

  it("accepts and translates its own suggestions in every register", async () => {
    for (const formality of FORMALITIES) {
      for (const question of TUTOR_SCRIPTS[lang].questions) {
        const context = createContextAfter(question.text[formality], { lang, formality });
        for (const { text, translation } of await tutor.suggestReplies(context)) {
          expect(await analyzeText(lang, text), text).toMatchObject({
            verdict: "correct",
            translation,
          });
        }
      }
    }
  });

  it("uses only listed pattern keys", () => {
    const { errorRules, correctForms } = RULE_SETS[lang];
    const keys = [
      ...errorRules.map((rule) => rule.patternKey),
      ...correctForms.flatMap((form) => form.patternKeys),
    ];
    expect(keys.filter((key) => !findGrammarPattern(lang, key))).toEqual([]);
  });
});

describe("analysis", () => {
  it.each([
    ["es", "Anoche compro tres libro.", "Anoche compré tres libros."],
    ["es", "El casa es grande.", "La casa es grande."],
    ["de", "Morgen wir gehen ins Kino.", "Morgen gehen wir ins Kino."],
    ["ja", "私は学校を行きます。", "私は学校に行きます。"],
    ["ja", "昨日友達を会いました。", "昨日友達に会いました。"],
    ["ja", "電車を乗ります。", "電車に乗ります。"],
    ["ja", "東京で住んでいます。", "東京に住んでいます。"],
    ["ja", "七時で起きます。", "七時に起きます。"],
    ["ja", "日本語を分かります。", "日本語が分かります。"],
    ["ja", "レストランに寿司を食べます。", "レストランで寿司を食べます。"],
    ["ja", "パンが食べます。", "パンを食べます。"],
  ])("corrects the unscripted %s sentence %s", async (lang, text, expectedCorrection) => {
    expect((await analyzeText(lang, text)).correction).toBe(expectedCorrection);
  });

  it.each([
    ["es", "Ayer llovió y hoy voy al cine."],
    ["es", "Ayer fui al mercado. Nosotros comió pan."],
    ["es", "..."],
    ["ja", "バスで行きます。"],
    ["ja", "レストランに寿司を食べに行きます。"],
  ])("leaves the %s text %s unchecked", async (lang, text) => {
    expect(await analyzeText(lang, text)).toMatchObject({ verdict: "unchecked", correction: null });
  });

  it("marks a translation that is word by word", async () => {
    expect((await analyzeText("es", "Quiero pan.")).translation).toMatch(/^Word by word: .*bread/);
  });

  it("shows how to say a known English sentence", async () => {
    expect(await analyzeText("es", "i don't understand")).toMatchObject({
      verdict: "native_language",
      correction: "No entiendo.",
    });
  });
});

describe("replies", () => {
  const { questions } = TUTOR_SCRIPTS.es;

  it.each(["ja", "ko"])("have the endings of their register in %s", (lang) => {
    for (const { text } of TUTOR_SCRIPTS[lang].questions) {
      const registers = FORMALITIES.map((formality) => detectRegister(text[formality], lang));
      expect(registers).toEqual(["casual", "polite", "polite"]);
    }
  });

  it("continue the script after a change of formality", async () => {
    const context = createContextAfter(questions[1].text.casual, { formality: "formal" });
    const reply = await tutor.replyToTurn(context, LEARNER_TURN, vi.fn());
    expect(reply.text).toBe(questions[2].text.formal);
  });

  it("use a due word after the last question", async () => {
    const context = createContextAfter(questions.at(-1).text.casual, { due_terms: ["faro"] });
    expect((await tutor.replyToTurn(context, LEARNER_TURN, vi.fn())).text).toContain("«faro»");
  });
});
