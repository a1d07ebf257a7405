import { useEffect } from "react";

import type { Word } from "@/core/records/types";
import { useDebouncedValue } from "@/src/hooks/useDebouncedValue";
import { useSession } from "@/src/hooks/useSession";
import { useToast } from "@/src/hooks/useToast";
import { storeMeaning } from "@/src/services/meaningLookup";

import { useMeaningLookup, type MeaningLookup } from "./useMeaningLookup";
import type { SelectedWord } from "./WordSelection";

const RESIZE_DEBOUNCE_MS = 600;

/** Returns the saved word's meaning if it has one. Otherwise looks it up, and stores the result. */
export function useSelectedMeaning(
  selectedWord: SelectedWord,
  savedWord: Word | undefined,
): MeaningLookup {
  const { passage, term, example, wordId, isResized } = selectedWord;
  const { store } = useSession();
  const { showError } = useToast();

  // Debounced, so that intermediate selections cause no AI call.
  const isStable = useDebouncedValue(wordId, RESIZE_DEBOUNCE_MS) === wordId || !isResized;
  const lookup = useMeaningLookup(
    { lang: passage.lang, term, example },
    isStable && !savedWord?.translation,
  );

  const missingMeaning =
    lookup.status === "found" && savedWord?.translation === "" ? lookup.meaning : null;
  useEffect(() => {
    if (missingMeaning) storeMeaning(store, wordId, missingMeaning).catch(showError);
  }, [store, wordId, missingMeaning, showError]);

  return savedWord?.translation ? { status: "found", meaning: savedWord } : lookup;
}
