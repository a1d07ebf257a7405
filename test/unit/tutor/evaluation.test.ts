import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { describe, expect, it, onTestFinished } from "vitest";

import { loadDataset } from "@/scripts/eval/tutor/dataset";
import { computeFScore, countEdits } from "@/scripts/eval/tutor/editScores";
import { evaluateLanguage } from "@/scripts/eval/tutor/evaluateTutor";
import { summarizeMeasurements } from "@/scripts/eval/tutor/summary";

const WRONG_CASE = { lang: "es", text: "Yo es de el norte.", references: ["Yo soy del norte."] };
const CORRECT_CASE = { lang: "es", text: "Tengo sed.", references: ["Tengo sed."] };
const REGISTER_CASE = {
  lang: "es",
  informal: "¿Tú vienes?",
  formal: "¿Usted viene?",
  informal_markers: ["vienes"],
  formal_markers: ["Usted"],
};

describe("countEdits", () => {
  const testCase = { lang: "es", text: "El casa es blanco.", references: ["La casa es blanca."] };

  it.each([
    ["La casa es blanca.", { matched: 2, proposed: 2, expected: 2 }],
    ["La casa es blanco.", { matched: 1, proposed: 1, expected: 2 }],
    ["Una casa es blanca.", { matched: 1, proposed: 2, expected: 2 }],
    ["¡El casa, es blanco!", { matched: 0, proposed: 0, expected: 2 }],
  ])("scores the hypothesis %s", (hypothesis, expectedCounts) => {
    expect(countEdits(testCase, hypothesis)).toEqual(expectedCounts);
  });

  it("uses the closest reference", () => {
    const references = [...testCase.references, "El piso es blanco."];
    const counts = countEdits({ ...testCase, references }, "El piso es blanco.");
    expect(counts).toEqual({ matched: 1, proposed: 1, expected: 1 });
  });
});

describe("computeFScore", () => {
  it.each([
    [{ matched: 1, proposed: 1, expected: 2 }, 0.833],
    [{ matched: 1, proposed: 2, expected: 1 }, 0.556],
    [{ matched: 0, proposed: 0, expected: 3 }, 0],
  ])("scores %j as %d", (counts, expectedScore) => {
    expect(computeFScore(counts)).toBeCloseTo(expectedScore, 3);
  });
});

describe("evaluateLanguage", () => {
  const dataset = { correctionCases: [WRONG_CASE, CORRECT_CASE], registerCases: [REGISTER_CASE] };

  async function summarizeTutor(tutor) {
    return summarizeMeasurements(await evaluateLanguage(tutor, dataset, "es"));
  }

  it("gives full scores to a tutor that matches the references", async () => {
    const summary = await summarizeTutor({
      analyzeTurn: async (_context, { text }) => ({
        correction: text === WRONG_CASE.text ? WRONG_CASE.references[0] : null,
      }),
      replyToTurn: async (_context, { text }) => ({ text }),
    });
    expect(summary).toMatchObject({
      "F0.5": "100.0",
      "correct changed": "0% of 1",
      "register kept": "100% of 2",
      "reply register": "100% of 2",
    });
  });

  it("penalizes a tutor that rewrites everything in one register", async () => {
    const summary = await summarizeTutor({
      analyzeTurn: async () => ({ correction: "Usted manda." }),
      replyToTurn: async () => ({ text: "Usted manda." }),
    });
    expect(summary).toMatchObject({
      "F0.5": "0.0",
      "correct changed": "100% of 1",
      "register kept": "50% of 2",
      "reply register": "50% of 2",
    });
  });

  it("reports failed requests", async () => {
    const rejectRequest = () => Promise.reject(new Error("Connection refused"));
    const summary = await summarizeTutor({
      analyzeTurn: rejectRequest,
      replyToTurn: rejectRequest,
    });
    expect(summary).toMatchObject({ "F0.5": "0.0", "register kept": "-", failed: "100% of 6" });
  });
});

describe("loadDataset", () => {
  function createDatasetDirectory(content) {
    const directory = mkdtempSync(path.join(tmpdir(), "verbena-eval-"));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    writeFileSync(path.join(directory, "es.jsonl"), content);
    return directory;
  }

  it("accepts a BOM, CRLF and blank lines", () => {
    const directory = createDatasetDirectory(`\uFEFF${JSON.stringify(WRONG_CASE)}\r\n\r\n`);
    expect(loadDataset(directory).correctionCases).toEqual([WRONG_CASE]);
  });

  it("names the file and line of an invalid case", () => {
    const directory = createDatasetDirectory(`${JSON.stringify(WRONG_CASE)}\n{"lang":"xx"}`);
    expect(() => loadDataset(directory)).toThrow("es.jsonl:2");
  });

  it("rejects a directory without cases", () => {
    expect(() => loadDataset(createDatasetDirectory(""))).toThrow("No .jsonl cases");
  });
});
