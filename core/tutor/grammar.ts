import type { Formality } from "../formality";
import type { LanguageCode } from "../languages";
import ar from "./grammars/ar.json";
import de from "./grammars/de.json";
import en from "./grammars/en.json";
import es from "./grammars/es.json";
import fr from "./grammars/fr.json";
import hi from "./grammars/hi.json";
import it from "./grammars/it.json";
import ja from "./grammars/ja.json";
import ko from "./grammars/ko.json";
import nl from "./grammars/nl.json";
import pl from "./grammars/pl.json";
import pt from "./grammars/pt.json";
import ru from "./grammars/ru.json";
import tr from "./grammars/tr.json";
import zh from "./grammars/zh.json";

type Register = {
  /** The concrete forms that define the register, worded as an instruction to the model. */
  forms: string;
  example: string;
};

type PatternDefinition = { key: string; label: string };

type Grammar = {
  registers: Record<Formality, Register>;
  /** English labels by key. Record ids derive from the keys, so a key must never be renamed. */
  patterns: Record<string, string>;
};

// prettier-ignore
const GRAMMARS: Record<LanguageCode, Grammar> = {
  ar, de, en, es, fr, hi, it, ja, ko, nl, pl, pt, ru, tr, zh,
};

/** Returns the closed list of patterns that are tracked for `lang`. */
export function getGrammarPatterns(lang: LanguageCode): PatternDefinition[] {
  return Object.entries(GRAMMARS[lang].patterns).map(([key, label]) => ({ key, label }));
}

export function findGrammarPattern(lang: LanguageCode, key: string): PatternDefinition | undefined {
  return getGrammarPatterns(lang).find((pattern) => pattern.key === key);
}

export function getRegister(lang: LanguageCode, formality: Formality): Register {
  return GRAMMARS[lang].registers[formality];
}
