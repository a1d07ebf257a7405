import { describe, expect, it } from "vitest";

import { FORMALITIES } from "@/core/formality";
import { LANGUAGE_CODES } from "@/core/languages";
import { getGrammarPatterns, getRegister } from "@/core/tutor/grammar";

describe.each(LANGUAGE_CODES)("the grammar of %s", (lang) => {
  it("has 20 patterns with distinct labels", () => {
    expect(new Set(getGrammarPatterns(lang).map(({ label }) => label)).size).toBe(20);
  });

  it("has a distinct example for each register", () => {
    const examples = FORMALITIES.map((formality) => getRegister(lang, formality).example);
    expect(new Set(examples).size).toBe(FORMALITIES.length);
  });
});
