import type { LanguageCode } from "@/core/languages";

import ar from "./rules/ar.json";
import de from "./rules/de.json";
import en from "./rules/en.json";
import es from "./rules/es.json";
import fr from "./rules/fr.json";
import hi from "./rules/hi.json";
import it from "./rules/it.json";
import ja from "./rules/ja.json";
import ko from "./rules/ko.json";
import nl from "./rules/nl.json";
import pl from "./rules/pl.json";
import pt from "./rules/pt.json";
import ru from "./rules/ru.json";
import tr from "./rules/tr.json";
import zh from "./rules/zh.json";

/** `before`, `after` and the keys of `replacements` are regular expressions. */
export type ErrorRule = {
  patternKey: string;
  before: string;
  /** The values are replacement strings of `String.replace`. */
  replacements: Partial<Record<string, string>>;
  after: string;
  explanation: string;
};

type RuleSet = {
  errorRules: ErrorRule[];
  /** Regular expressions for whole sentences, with a closed vocabulary so that every match is right. */
  correctForms: { pattern: string; patternKeys: string[] }[];
};

// prettier-ignore
export const RULE_SETS: Record<LanguageCode, RuleSet> = {
  ar, de, en, es, fr, hi, it, ja, ko, nl, pl, pt, ru, tr, zh,
};
