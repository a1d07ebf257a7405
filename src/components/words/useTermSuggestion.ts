import type { LanguageCode } from "@/core/languages";
import { deriveWordId } from "@/core/records/ids";
import type { Word } from "@/core/records/types";
import { wordFormSchema } from "@/core/words/wordForm";
import { useMeaningLookup, type MeaningLookup } from "@/src/components/text/useMeaningLookup";
import { useDebouncedValue } from "@/src/hooks/useDebouncedValue";
import { useRecord } from "@/src/hooks/useRecords";
import { useSession } from "@/src/hooks/useSession";

const TYPING_DEBOUNCE_MS = 700;

export type TermSuggestion = MeaningLookup | { status: "duplicate"; word: Word };

/** Looks up a term once typing pauses. Returns null while `input` is not a valid term. */
export function useTermSuggestion(input: string, lang: LanguageCode): TermSuggestion | null {
  const { store } = useSession();
  const term = wordFormSchema.shape.term.safeParse(input).data ?? "";
  const existingWord = useRecord("words", term && deriveWordId(store.userId, lang, term));
  const isStable = useDebouncedValue(term, TYPING_DEBOUNCE_MS) === term;
  const lookup = useMeaningLookup(
    { lang, term, example: null },
    term !== "" && isStable && !existingWord,
  );

  if (!term) return null;
  return existingWord ? { status: "duplicate", word: existingWord } : lookup;
}
