import { useEffect } from "react";

import type { Word } from "@/core/records/types";
import { cacheSearchTexts } from "@/core/words/wordSearch";

const BATCH_SIZE = 500;

/** Folds the words for searching in short tasks, so that the first keystroke does not have to. */
export function useSearchWarmUp(words: readonly Word[]): void {
  useEffect(() => {
    const cacheBatch = (startIndex: number): void => {
      const endIndex = startIndex + BATCH_SIZE;
      cacheSearchTexts(words.slice(startIndex, endIndex));
      if (endIndex < words.length) timer = setTimeout(() => cacheBatch(endIndex));
    };
    let timer = setTimeout(() => cacheBatch(0));
    return () => clearTimeout(timer);
  }, [words]);
}
