import { buildDraft } from "@/test/fixtures/exercises";

import { expect, getButton, test } from "../support/app";
import { getFeedback, openSet, placeTiles } from "../support/exercises";

function openWordOrdering(page, learner, lang, sentence, words) {
  const { item } = buildDraft("word_order", { sentence, words }, { lang, word: null });
  return openSet(page, learner, [item], { lang });
}

function getPlacedTile(page, word) {
  return getButton(page.getByRole("group", { name: "Your sentence" }), word);
}

test("Arabic tiles make a sentence from right to left", async ({ page, learner }) => {
  const words = ["كتب", "الولد", "رسالة"];
  await openWordOrdering(page, learner, "ar", "كتب الولد رسالة.", words);

  await placeTiles(page, words);
  await getButton(page, "Check").click();

  await expect(getFeedback(page)).toContainText("Correct");
  const firstTileBox = await getPlacedTile(page, words[0]).boundingBox();
  const secondTileBox = await getPlacedTile(page, words[1]).boundingBox();
  expect(firstTileBox.x).toBeGreaterThan(secondTileBox.x);
});

test("Japanese tiles make a sentence after a misplaced one is taken back", async ({
  page,
  learner,
}) => {
  const words = ["私", "の", "友達", "の", "猫", "です"];
  await openWordOrdering(page, learner, "ja", "私の友達の猫です。", words);

  await placeTiles(page, ["猫"]);
  await getPlacedTile(page, "猫").click();
  await placeTiles(page, words);
  await getButton(page, "Check").click();

  await expect(getFeedback(page)).toContainText("Correct");
});
