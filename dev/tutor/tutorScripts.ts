import type { Formality } from "@/core/formality";
import type { LanguageCode } from "@/core/languages";

import ar from "./scripts/ar.json";
import de from "./scripts/de.json";
import en from "./scripts/en.json";
import es from "./scripts/es.json";
import fr from "./scripts/fr.json";
import hi from "./scripts/hi.json";
import it from "./scripts/it.json";
import ja from "./scripts/ja.json";
import ko from "./scripts/ko.json";
import nl from "./scripts/nl.json";
import pl from "./scripts/pl.json";
import pt from "./scripts/pt.json";
import ru from "./scripts/ru.json";
import tr from "./scripts/tr.json";
import zh from "./scripts/zh.json";

/** `text` is a plain string if it is the same in every register. `translation` is English. */
export type ScriptLine = { text: string | Record<Formality, string>; translation: string };

type TutorScript = {
  title: string;
  /** The first question opens a conversation, and the others are the replies. */
  questions: (ScriptLine & { answers: ScriptLine[] })[];
  /** Has the placeholder `{term}`. */
  dueTermPrompt: ScriptLine;
  phrases: ScriptLine[];
  sampleMistakes: string[];
  words: Record<string, string | string[]>;
};

// prettier-ignore
export const TUTOR_SCRIPTS: Record<LanguageCode, TutorScript> = {
  ar, de, en, es, fr, hi, it, ja, ko, nl, pl, pt, ru, tr, zh,
};

export function getLineText({ text }: ScriptLine, formality: Formality): string {
  return typeof text === "string" ? text : text[formality];
}

/** Returns the scripted lines that a learner might say. */
export function getLearnerLines(lang: LanguageCode): ScriptLine[] {
  const { questions, phrases } = TUTOR_SCRIPTS[lang];
  return [...questions.flatMap(({ answers }) => answers), ...phrases];
}
