import { lookUpWordContract, translateSentenceContract } from "@/core/contracts/dictionary";
import { runWithAllowance } from "@/functions/ai/allowance";
import { defineCallable, type Callable } from "@/functions/platform/callable";

import type { Dictionary } from "./Dictionary";

export function createDictionaryFunctions(dictionary: Dictionary): Record<string, Callable> {
  return {
    lookUpWord: defineCallable(lookUpWordContract, async ({ userId, input }) => ({
      meaning: await runWithAllowance(userId, () => dictionary.lookUpWord(input)),
    })),
    translateSentence: defineCallable(translateSentenceContract, async ({ userId, input }) => ({
      translation: await runWithAllowance(userId, () => dictionary.translateSentence(input)),
    })),
  };
}
