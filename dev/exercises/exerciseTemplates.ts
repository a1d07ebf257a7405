import type { LanguageCode } from "@/core/languages";

import ar from "./languages/ar.json";
import de from "./languages/de.json";
import en from "./languages/en.json";
import es from "./languages/es.json";
import fr from "./languages/fr.json";
import hi from "./languages/hi.json";
import it from "./languages/it.json";
import ja from "./languages/ja.json";
import ko from "./languages/ko.json";
import nl from "./languages/nl.json";
import pl from "./languages/pl.json";
import pt from "./languages/pt.json";
import ru from "./languages/ru.json";
import tr from "./languages/tr.json";
import zh from "./languages/zh.json";

type ExerciseTemplates = {
  /** Sentences that quote `{term}`, so that any word fits. Each language has the same four. */
  wordFrames: string[];
  /** `line` has the placeholders `{time}`, `{room}` and `{term}`. */
  timetable: { title: string; line: string };
  /** Model-written sentences by pattern key, each with one mistake marked `[wrong>right]`. */
  drills: Record<string, string[]>;
};

// prettier-ignore
export const EXERCISE_TEMPLATES: Record<LanguageCode, ExerciseTemplates> = {
  ar, de, en, es, fr, hi, it, ja, ko, nl, pl, pt, ru, tr, zh,
};

/** The question that each of `wordFrames` answers. */
export const FRAME_QUESTIONS = [
  "Which word did the speaker learn today?",
  "What did the teacher write on the board?",
  "What did the speaker look up yesterday?",
  "What did Ana find in a magazine?",
];

export function fillTemplate(template: string, values: Record<string, string>): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) => values[name]);
}
