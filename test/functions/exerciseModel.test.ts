import { afterEach, beforeEach, expect, test } from "vitest";

import { generateExercisesContract } from "@/core/contracts/exercises";
import { parseItems } from "@/core/exercises/items";
import { EXERCISE_TYPES } from "@/core/records/exercise";
import { deriveGrammarPatternId } from "@/core/records/ids";
import { loadAllowance } from "@/functions/ai/allowance";
import { MODEL_FAULTS, startModelServer } from "@/test/doubles/modelServer";
import { createPattern, DRAFTS } from "@/test/fixtures/exercises";
import { createWord } from "@/test/fixtures/records";
import { createLearner, toReleaseContract } from "@/test/harness/learner";

const UNANSWERABLE_DRAFT = { ...DRAFTS.grammar, sentence: DRAFTS.grammar.answer };

let model;
let learner;
let api;

beforeEach(async () => {
  model = await startModelServer();
  learner = await createLearner({ profile: { level: "A2", native_lang: "uk" } });
  ({ api } = await learner.createSignedInClient());
  await learner.seed((transaction) => createPattern(transaction, "ser_estar"));
});

afterEach(() => model.close());

/** A response with a distinct valid draft for each number, and any other value as it is. */
function createResponse(...drafts) {
  const items = drafts.map((draft) =>
    typeof draft === "number"
      ? {
          ...DRAFTS.grammar,
          sentence: `Soy en la sala ${draft}.`,
          answer: `Estoy en la sala ${draft}.`,
        }
      : draft,
  );
  return { json: { items } };
}

const VALID_RESPONSES = [
  createResponse(1, 2, 3),
  createResponse(4, 5, 6),
  createResponse(7, 8, 9),
  createResponse(10, 11, 12),
];

function generateSet(request, onChunk = () => undefined) {
  return api.stream(toReleaseContract(generateExercisesContract), request, onChunk);
}

function generatePatternSet(responses, onChunk) {
  model.setResponses("grammar_items", ...responses);
  const source = { kind: "grammar", id: deriveGrammarPatternId(learner.userId, "es", "ser_estar") };
  return generateSet({ source, types: ["grammar"] }, onChunk);
}

/** The model answers every request with the fixture draft on "faro", whichever word was asked for. */
async function generateWordsSet(types) {
  await learner.seed((transaction) =>
    ["faro", "muelle", "bolsillo", "cuaderno"].forEach((term, index) =>
      createWord(transaction, term, { starred: index === 0, due_at: index }),
    ),
  );
  for (const type of types) {
    model.setResponses(`${type}_items`, createResponse(DRAFTS[type], DRAFTS[type], DRAFTS[type]));
  }
  await generateSet({ source: { kind: "words", lang: "es" }, types });
}

async function loadStoredItems() {
  const [set] = await learner.getRecords("exerciseSets");
  return parseItems(set.items);
}

function getPrompts(role) {
  return model
    .getRequests("grammar_items")
    .map(({ body }) => body.messages.find((message) => message.role === role).content);
}

test("stores 10 items over all eight types", async () => {
  await generateWordsSet(EXERCISE_TYPES);

  const types = (await loadStoredItems()).map(({ type }) => type);
  expect(types).toEqual([...EXERCISE_TYPES, "gap_fill", "reading_comp"]);
});

test("credits no word that the model left untested", async () => {
  await generateWordsSet(["gap_fill"]);

  const wordIds = new Set((await loadStoredItems()).map(({ word_id }) => word_id));
  const words = await learner.getRecords("words");
  expect(words.filter(({ id }) => wordIds.has(id))).toMatchObject([{ term: "faro" }]);
});

test("asks for the learner's level and native language", async () => {
  await generatePatternSet(VALID_RESPONSES);

  expect(getPrompts("system")[0]).toMatch(
    /Spanish exercises for a learner at CEFR A2.*in Ukrainian/s,
  );
});

test("constrains each response to the number of items asked for", async () => {
  await generatePatternSet(VALID_RESPONSES);

  const [{ body }] = model.getRequests("grammar_items");
  expect(body.response_format.json_schema.schema.properties.items).toMatchObject({
    minItems: 3,
    maxItems: 3,
  });
});

test("streams the count of finished items", async () => {
  const readyCounts = [];

  await generatePatternSet(VALID_RESPONSES, ({ ready_count }) => readyCounts.push(ready_count));

  expect(readyCounts).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});

test("replaces a bad item and keeps the rest of its batch", async () => {
  await generatePatternSet([createResponse(1, UNANSWERABLE_DRAFT, 3), ...VALID_RESPONSES.slice(1)]);

  const draftNumbers = (await loadStoredItems()).map(({ content }) =>
    Number(content.answer.match(/\d+/)),
  );
  expect(draftNumbers).toEqual([1, 11, 3, 4, 5, 6, 7, 8, 9, 10]);
});

test("tells the model why an item is asked for again", async () => {
  await generatePatternSet([createResponse(1, UNANSWERABLE_DRAFT, 3), ...VALID_RESPONSES.slice(1)]);

  expect(getPrompts("user").at(-1)).toMatch(
    /^2\. .*"Ser and estar".*the answer was the same as the sentence/m,
  );
});

test("asks again after a response that is not JSON", async () => {
  await generatePatternSet([{ content: "Here are your exercises!" }, ...VALID_RESPONSES]);

  expect(await loadStoredItems()).toHaveLength(10);
});

test("stores nothing if the model never writes a valid item", async () => {
  await expect(generatePatternSet([createResponse(UNANSWERABLE_DRAFT)])).rejects.toMatchObject({
    code: "ai_invalid_response",
  });

  expect(await learner.getRecords("exerciseSets")).toEqual([]);
});

test("reports an unavailable model", async () => {
  await expect(generatePatternSet([MODEL_FAULTS.unavailable])).rejects.toMatchObject({
    code: "ai_unavailable",
  });
});

test("counts a set as one call of the allowance", async () => {
  await generatePatternSet(VALID_RESPONSES);

  expect((await loadAllowance(learner.userId)).usedCount).toBe(1);
});
