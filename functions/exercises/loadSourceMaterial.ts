import type { ExerciseSource } from "@/core/contracts/exercises";
import { AppError } from "@/core/errors";
import { sortWeakestFirst } from "@/core/exercises/patternStrength";
import type { SourceMaterial } from "@/core/exercises/planItems";
import { assertEnoughText, assertEnoughWords } from "@/core/exercises/sourceLimits";
import { splitPassages } from "@/core/exercises/sourceText";
import type { LanguageCode } from "@/core/languages";
import { ITEMS_PER_SET } from "@/core/records/exercise";
import type { Word } from "@/core/records/types";
import { containsTerm } from "@/core/text/termRanges";
import { loadRecord, queryRecords } from "@/functions/sync/recordQueries";

import { loadExcerpt } from "./loadExcerpt";

/** How many due words, and how many of an item's latest words, are looked for in its excerpt. */
const EXCERPT_CANDIDATE_COUNT = 60;

/** Loads the `wordCount` words of `lang` that are due soonest, its starred words and its patterns. */
async function loadLanguageMaterial(
  userId: string,
  lang: LanguageCode,
  wordCount: number,
): Promise<SourceMaterial> {
  const [words, starredWords, patterns] = await Promise.all([
    queryRecords(userId, "words", (query) =>
      query.where("lang", "==", lang).orderBy("due_at").limit(wordCount),
    ),
    queryRecords(userId, "words", (query) =>
      query
        .where("lang", "==", lang)
        .where("starred", "==", true)
        .orderBy("due_at")
        .limit(ITEMS_PER_SET),
    ),
    queryRecords(userId, "grammarPatterns", (query) => query.where("lang", "==", lang)),
  ]);
  return { lang, words, starredWords, passages: [], patterns: sortWeakestFirst(patterns) };
}

function loadLatestItemWords(userId: string, itemId: string): Promise<Word[]> {
  return queryRecords(userId, "words", (query) =>
    query
      .where("source_item_id", "==", itemId)
      .orderBy("created_at", "desc")
      .limit(EXCERPT_CANDIDATE_COUNT),
  );
}

async function loadWordsMaterial(userId: string, lang: LanguageCode): Promise<SourceMaterial> {
  const material = await loadLanguageMaterial(userId, lang, ITEMS_PER_SET);
  assertEnoughWords(material.words);
  return material;
}

async function loadItemMaterial(userId: string, itemId: string): Promise<SourceMaterial> {
  const item = await loadRecord(userId, "libraryItems", itemId);
  if (!item) throw new AppError("not_found");

  const [excerpt, material, itemWords] = await Promise.all([
    loadExcerpt(userId, item),
    loadLanguageMaterial(userId, item.lang, EXCERPT_CANDIDATE_COUNT),
    loadLatestItemWords(userId, itemId),
  ]);
  assertEnoughText(excerpt);

  const wordsById = new Map([...material.words, ...itemWords].map((word) => [word.id, word]));
  return {
    ...material,
    words: [...wordsById.values()].filter(({ term }) => containsTerm(excerpt, term, item.lang)),
    passages: splitPassages(excerpt, item.lang),
  };
}

async function loadGrammarMaterial(userId: string, patternId: string): Promise<SourceMaterial> {
  const pattern = await loadRecord(userId, "grammarPatterns", patternId);
  if (!pattern) throw new AppError("not_found");
  return { lang: pattern.lang, words: [], starredWords: [], passages: [], patterns: [pattern] };
}

/** Rejects with `source_too_small` or `not_found`. */
export function loadSourceMaterial(
  userId: string,
  source: ExerciseSource,
): Promise<SourceMaterial> {
  switch (source.kind) {
    case "words":
      return loadWordsMaterial(userId, source.lang);
    case "item":
      return loadItemMaterial(userId, source.id);
    case "grammar":
      return loadGrammarMaterial(userId, source.id);
  }
}
