import type { LanguageCode } from "@/core/languages";
import type { Fix } from "@/core/records/conversation";
import { deriveGrammarPatternId } from "@/core/records/ids";
import type { GrammarPattern, Message } from "@/core/records/types";
import { applyChange } from "@/core/sync/applyChange";
import type { Change } from "@/core/sync/changes";
import { getGrammarPatterns } from "@/core/tutor/grammar";
import type { RecordTransaction } from "@/functions/sync/recordTransaction";

import type { Analysis } from "./Tutor";

type AnalyzedTurn = Pick<Message, "id" | "text" | "created_at"> & {
  lang: LanguageCode;
  analysis: Analysis;
};

type PatternUse = {
  lang: LanguageCode;
  key: string;
  label: string;
  counterName: "correct" | "wrong";
};

type DeletedUse = PatternUse & Pick<GrammarPattern, "example">;

/** A turn uses each listed pattern at most once: wrongly if any fix names it, otherwise correctly. */
function getPatternUses(
  lang: LanguageCode,
  fixes: Fix[],
  correctKeys: string[] = [],
): PatternUse[] {
  const wrongKeys = fixes.map((fix) => fix.pattern_key);
  return getGrammarPatterns(lang)
    .filter(({ key }) => wrongKeys.includes(key) || correctKeys.includes(key))
    .map(({ key, label }) => ({
      lang,
      key,
      label,
      counterName: wrongKeys.includes(key) ? "wrong" : "correct",
    }));
}

function getExample({ text, correction }: Pick<Message, "text" | "correction">): string {
  return correction ?? text;
}

/** Counts the patterns of a turn, and stores on it what `subtractDeletedTurns` needs. */
export async function countPatternUses(
  transaction: RecordTransaction,
  turn: AnalyzedTurn,
): Promise<void> {
  const { fixes, correctPatternKeys, correction } = turn.analysis;
  const uses = getPatternUses(turn.lang, fixes, correctPatternKeys);
  const correctUses = uses.filter(({ counterName }) => counterName === "correct");
  transaction.update("messages", turn.id, {
    correct_pattern_keys: correctUses.map(({ key }) => key),
  });

  const latestUse = { last_seen: turn.created_at, example: getExample({ ...turn, correction }) };
  await Promise.all(
    uses.map(async ({ lang, key, label, counterName }) => {
      const id = deriveGrammarPatternId(transaction.userId, lang, key);
      const storedPattern = await transaction.get("grammarPatterns", id);
      const fields = { ...latestUse, [counterName]: (storedPattern?.[counterName] ?? 0) + 1 };
      if (storedPattern) transaction.update("grammarPatterns", id, fields);
      else transaction.create("grammarPatterns", id, { lang, key, label, ...fields });
    }),
  );
}

async function loadDeletedUses(
  transaction: RecordTransaction,
  deletion: Change,
): Promise<DeletedUse[]> {
  const turn = await transaction.get("messages", deletion.id);
  if (!turn?.verdict || !applyChange(turn, deletion, transaction.userId)?.deleted) return [];

  const conversation = await transaction.get("conversations", turn.conversation_id);
  if (!conversation) return [];

  const uses = getPatternUses(conversation.lang, turn.fixes, turn.correct_pattern_keys);
  return uses.map((use) => ({ ...use, example: getExample(turn) }));
}

function subtractUse(
  pattern: GrammarPattern,
  { counterName, example }: DeletedUse,
): GrammarPattern {
  return {
    ...pattern,
    [counterName]: Math.max(pattern[counterName] - 1, 0),
    example: pattern.example === example ? "" : pattern.example,
  };
}

/** Removes the stored turns that `changes` delete from the counts and examples of their patterns. */
export async function subtractDeletedTurns(
  transaction: RecordTransaction,
  changes: Change[],
): Promise<void> {
  const deletionsById = new Map(
    changes
      .filter(({ kind, collection }) => kind === "delete" && collection === "messages")
      .map((deletion) => [deletion.id, deletion]),
  );
  const usesByTurn = await Promise.all(
    Array.from(deletionsById.values(), (deletion) => loadDeletedUses(transaction, deletion)),
  );

  // `transaction.get` does not see the transaction's own changes.
  const patternsById = new Map<string, GrammarPattern>();
  for (const use of usesByTurn.flat()) {
    const id = deriveGrammarPatternId(transaction.userId, use.lang, use.key);
    const pattern = patternsById.get(id) ?? (await transaction.get("grammarPatterns", id));
    if (pattern) patternsById.set(id, subtractUse(pattern, use));
  }
  for (const { id, correct, wrong, example } of patternsById.values()) {
    if (correct + wrong === 0) transaction.delete("grammarPatterns", id);
    else transaction.update("grammarPatterns", id, { correct, wrong, example });
  }
}
