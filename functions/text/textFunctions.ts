import { tokenizeTextsContract } from "@/core/contracts/text";
import { defineCallable, type Callable } from "@/functions/platform/callable";

import { createEncodedTokens } from "./tokenize";

export function createTextFunctions(): Record<string, Callable> {
  return {
    tokenizeTexts: defineCallable(
      tokenizeTextsContract,
      async ({ input: { texts, lang } }) => ({
        tokens: await Promise.all(texts.map((text) => createEncodedTokens(text, lang))),
      }),
      { memory: "512MiB" },
    ),
  };
}
