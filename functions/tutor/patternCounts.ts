import type { LanguageCode } from "@/core/languages";
import { deriveGrammarPatternId } from "@/core/records/ids";
import { getGrammarPatterns } from "@/core/tutor/grammar";
import type { RecordTransaction } from "@/functions/sync/recordTransaction";

import type { Analysis } from "./Tutor";

type AnalyzedTurn = { lang: LanguageCode; text: string; created_at: number; analysis: Analysis };

/** Counts each listed pattern of a turn once: as wrong if any fix names it, otherwise as correct. */
export async function countPatternUses(
  transaction: RecordTransaction,
  { lang, text, created_at, analysis }: AnalyzedTurn,
): Promise<void> {
  const wrongKeys = analysis.fixes.map((fix) => fix.pattern_key);
  const usedPatterns = getGrammarPatterns(lang).filter(
    ({ key }) => wrongKeys.includes(key) || analysis.correctPatternKeys.includes(key),
  );

  await Promise.all(
    usedPatterns.map(async ({ key, label }) => {
      const id = deriveGrammarPatternId(transaction.userId, lang, key);
      const storedPattern = await transaction.get("grammarPatterns", id);
      const counterName = wrongKeys.includes(key) ? "wrong" : "correct";
      const fields = {
        [counterName]: (storedPattern?.[counterName] ?? 0) + 1,
        last_seen: created_at,
        example: analysis.correction ?? text,
      };
      if (storedPattern) transaction.update("grammarPatterns", id, fields);
      else transaction.create("grammarPatterns", id, { lang, key, label, ...fields });
    }),
  );
}
