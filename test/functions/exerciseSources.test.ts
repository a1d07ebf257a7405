import { randomUUID } from "node:crypto";

import { beforeEach, expect, test } from "vitest";

import { generateExercisesContract } from "@/core/contracts/exercises";
import { parseItems } from "@/core/exercises/items";
import { deriveWordId } from "@/core/records/ids";
import { loadSourceMaterial } from "@/functions/exercises/loadSourceMaterial";
import { createItem, createPage, createWord } from "@/test/fixtures/records";
import { createLearner } from "@/test/harness/learner";

const WORDS_SOURCE = { kind: "words", lang: "es" };
const ITEM_SOURCE = { kind: "item", id: randomUUID() };
const TERMS = ["faro", "muelle", "bolsillo", "cuaderno"];

let learner;
let api;

beforeEach(async () => {
  learner = await createLearner();
  ({ api } = await learner.createSignedInClient());
});

async function generateSetItems(source, types = ["gap_fill"]) {
  const { records } = await api.call(generateExercisesContract, { source, types });
  return parseItems(records[0].record.items);
}

async function loadPassageNumbers() {
  const { passages } = await loadSourceMaterial(learner.userId, ITEM_SOURCE);
  return [...new Set(passages.join(" ").match(/\d+/g))].map(Number);
}

test("deleted words and words of other languages do not count towards the minimum", async () => {
  await learner.seed((transaction) => {
    const [deletedId] = TERMS.map((term) => createWord(transaction, term));
    transaction.delete("words", deletedId);
    createWord(transaction, "chat", { lang: "fr" });
  });

  await expect(generateSetItems(WORDS_SOURCE)).rejects.toMatchObject({ code: "source_too_small" });
});

test("a document under 200 characters is too small", async () => {
  await learner.seed((transaction) => {
    createItem(transaction, { page_count: 1 }, ITEM_SOURCE.id);
    createPage(transaction, ITEM_SOURCE.id, 1, "a".repeat(199));
  });

  await expect(generateSetItems(ITEM_SOURCE)).rejects.toMatchObject({ code: "source_too_small" });
});

test("the starred type is refused without a starred word", async () => {
  await learner.seed((transaction) => TERMS.forEach((term) => createWord(transaction, term)));

  await expect(generateSetItems(WORDS_SOURCE, ["starred"])).rejects.toMatchObject({
    code: "no_starred_words",
  });
});

test("starred items draw only from starred words", async () => {
  await learner.seed((transaction) =>
    TERMS.forEach((term, index) => createWord(transaction, term, { starred: index >= 2 })),
  );

  const items = await generateSetItems(WORDS_SOURCE, ["starred"]);

  expect(new Set(items.map(({ content }) => content.answer))).toEqual(
    new Set(["bolsillo", "cuaderno"]),
  );
});

test("a long document gives the pages around the current one", async () => {
  await learner.seed((transaction) => {
    createItem(transaction, { page_count: 40, current_page: 25 }, ITEM_SOURCE.id);
    for (let pageNumber = 1; pageNumber <= 40; pageNumber++) {
      createPage(
        transaction,
        ITEM_SOURCE.id,
        pageNumber,
        `Inés lee la página ${pageNumber} del libro. `.repeat(30),
      );
    }
  });

  expect(await loadPassageNumbers()).toEqual([24, 25, 26]);
});

test("a lesson gives the cues around the playback position", async () => {
  await learner.seed((transaction) => {
    createItem(transaction, { kind: "video", position_ms: 30 * 60_000 }, ITEM_SOURCE.id);
    for (let minute = 0; minute < 60; minute++) {
      transaction.create("transcriptCues", randomUUID(), {
        item_id: ITEM_SOURCE.id,
        start_ms: minute * 60_000,
        end_ms: (minute + 1) * 60_000,
        text: `Estamos en el minuto ${minute} del vídeo. `.repeat(30),
      });
    }
  });

  expect(await loadPassageNumbers()).toEqual([29, 30, 31]);
});

test("a document tests the saved words that occur in it, and no others", async () => {
  await learner.seed((transaction) => {
    TERMS.forEach((term) => createWord(transaction, term));
    createItem(transaction, { page_count: 1 }, ITEM_SOURCE.id);
    createPage(transaction, ITEM_SOURCE.id, 1, "Cada tarde Inés camina hasta el faro. ".repeat(6));
  });

  const items = await generateSetItems(ITEM_SOURCE);

  expect(items.flatMap(({ word_id }) => word_id ?? [])).toEqual([
    deriveWordId(learner.userId, "es", "faro"),
  ]);
});

test("another learner's document is not found", async () => {
  const owner = await createLearner();
  await owner.seed((transaction) => createItem(transaction, {}, ITEM_SOURCE.id));

  await expect(generateSetItems(ITEM_SOURCE)).rejects.toMatchObject({ code: "not_found" });
});
