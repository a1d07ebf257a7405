import { describe, expect, it } from "vitest";

import { messageFieldsSchema } from "@/core/records/conversation";
import { interpretAnalysis } from "@/functions/tutor/interpretAnalysis";
import { CONVERSATION_CONTEXT, LEARNER_TURN, MODEL_ANALYSIS } from "@/test/doubles/tutorFixtures";

function interpretOutput({ output = {}, context = {}, turn = {} } = {}) {
  return interpretAnalysis(
    { ...MODEL_ANALYSIS, ...output },
    { ...CONVERSATION_CONTEXT, ...context },
    { ...LEARNER_TURN, ...turn },
  );
}

describe("verdict", () => {
  it("is corrected when the model edits the text", () => {
    expect(interpretOutput()).toMatchObject({
      verdict: "corrected",
      correction: "Ayer fui al mercado.",
    });
  });

  it("is correct when the model lists fixes but edits nothing", () => {
    const analysis = interpretOutput({ turn: { text: MODEL_ANALYSIS.corrected } });
    expect(analysis).toMatchObject({ verdict: "correct", correction: null, fixes: [] });
  });

  it("ignores a missing initial capital and final full stop", () => {
    expect(interpretOutput({ turn: { text: "ayer fui al mercado" } }).verdict).toBe("correct");
  });

  it.each([
    [true, "correct"],
    [false, "corrected"],
  ])("for inner punctuation and case with is_spoken=%s is %s", (is_spoken, expectedVerdict) => {
    const turn = { text: "Ayer fui, al Mercado.", is_spoken };
    expect(interpretOutput({ turn }).verdict).toBe(expectedVerdict);
  });

  it("counts no pattern for a turn in the native language", () => {
    const analysis = interpretOutput({
      output: { is_native_language: true },
      turn: { text: "I went to the market" },
    });
    expect(analysis).toMatchObject({
      verdict: "native_language",
      correction: "Ayer fui al mercado.",
      fixes: [],
      correctPatternKeys: [],
    });
  });

  it("is unchecked when the model echoes a turn in the native language", () => {
    const output = { is_native_language: true, corrected: "I went" };
    expect(interpretOutput({ output, turn: { text: "I went" } }).verdict).toBe("unchecked");
  });
});

describe("fixes", () => {
  it.each([
    ["en", "Preterite"],
    ["de", "Vergangenheit"],
  ])("are labelled for native language %s as %s", (native_lang, expectedLabel) => {
    const fixes = [{ pattern_key: "preterite", label: "Vergangenheit", explanation: "" }];
    const analysis = interpretOutput({ output: { fixes }, context: { native_lang } });
    expect(analysis.fixes[0].label).toBe(expectedLabel);
  });

  it("lose a pattern key that is not in the language's list", () => {
    const fixes = [{ pattern_key: "particle_ni", label: "Spelling", explanation: "A typo." }];
    expect(interpretOutput({ output: { fixes } }).fixes).toEqual([
      { ...fixes[0], pattern_key: null },
    ]);
  });

  it("are truncated to fit a message record", () => {
    const longText = "x".repeat(900);
    const fixes = Array(30).fill({ pattern_key: "other", label: longText, explanation: longText });
    const analysis = interpretOutput({ output: { fixes } });
    expect(messageFieldsSchema.shape.fixes.safeParse(analysis.fixes).success).toBe(true);
  });
});
