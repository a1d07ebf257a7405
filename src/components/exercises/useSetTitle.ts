import { LANGUAGES, type LanguageCode } from "@/core/languages";
import type { ExerciseSet } from "@/core/records/types";
import { useRecord } from "@/src/hooks/useRecords";

/** Names a set after its source, which may have been deleted since. */
export function useSetTitle(set: ExerciseSet): { title: string; titleLang?: LanguageCode } {
  const item = useRecord("libraryItems", set.source_id);
  const pattern = useRecord("grammarPatterns", set.source_id);
  if (item) return { title: item.title, titleLang: item.lang };
  if (pattern) return { title: pattern.label };

  const { name } = LANGUAGES[set.lang];
  return { title: set.source_kind === "words" ? `My ${name} words` : `${name} exercises` };
}
