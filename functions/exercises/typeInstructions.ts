import type { ItemDraft } from "@/core/exercises/items";
import type { ExerciseType } from "@/core/records/exercise";

type TypeInstructions<T extends ExerciseType> = {
  task: string;
  /** Describes every field, because some servers never show the JSON schema to the model. */
  fields: Record<keyof ItemDraft<T>, string>;
};

/** `target` and `native` are the English names of the learner's two languages. */
export function getTypeInstructions(
  target: string,
  native: string,
): { [T in ExerciseType]: TypeInstructions<T> } {
  const explanation = `one short sentence in ${native} that says why the answer is right`;
  const comprehensionFields = {
    question: `a question in ${native} that only understanding the passage can answer`,
    answer: `the right answer in ${target}, a few words long`,
    distractors: `a list of 3 different wrong answers in ${target}, as long and as plausible as the right one`,
    explanation,
  };

  return {
    gap_fill: {
      task: "The learner sees a sentence with one word hidden, and picks that word.",
      fields: {
        sentence: `a complete sentence in ${target}, with no gap, that has the answer once and makes it the only sensible choice`,
        answer: "the word to hide, which is the given word if there is one",
        distractors: `a list of 3 different ${target} words of the same part of speech that make no sense in the sentence`,
        hint: `"", or a few words in ${native} if the sentence alone leaves a doubt`,
        explanation,
      },
    },
    reading_comp: {
      task: "The learner reads a passage and answers a question on it.",
      fields: { passage: `2 to 4 connected sentences in ${target}`, ...comprehensionFields },
    },
    listening_comp: {
      task: "The learner hears a passage read aloud and answers a question on it.",
      fields: {
        passage: `2 or 3 spoken sentences in ${target}, with no abbreviations or speaker labels`,
        ...comprehensionFields,
      },
    },
    word_order: {
      task: "Write a sentence and list its words.",
      fields: {
        sentence: `a sentence of 4 to 9 words in ${target}`,
        words: "a list of all its words and particles, in the same order as in the sentence",
        alternatives:
          "a list of every other natural order of exactly these words, as sentences; often empty",
        meaning: `its translation into ${native}`,
        explanation: `one short sentence in ${native} on the rule behind its word order`,
      },
    },
    starred: {
      task: "The learner recalls the given word from a clue, and types it.",
      fields: {
        clue: `the word's meaning in ${native}, in a few words, without the word itself`,
        sentence: `a complete sentence in ${target}, with no gap, that has the word once`,
        explanation: `one short sentence in ${native} on how the word is used`,
      },
    },
    reading_match: {
      task: "The learner pairs short texts with their meanings.",
      fields: {
        pairs: `a list of 3 objects on one topic, each with "text" (a short sentence in ${target}) and "meaning" (its gist in at most 6 words of ${native}, which fits no other text)`,
        explanation: `one short sentence in ${native} on the words that tell the texts apart`,
      },
    },
    info_extract: {
      task: "The learner finds a fact in a notice, menu, timetable or advertisement.",
      fields: {
        title: `its heading in ${target}`,
        lines: `a list of its 4 or 5 short lines in ${target}, each with a different fact, such as a time, price or place`,
        question: `a question in ${native} that exactly one line answers: the line with the given word, if there is one`,
        answer: "that line, copied exactly",
        explanation,
      },
    },
    grammar: {
      task: "The learner fixes or transforms a sentence. Practise the given grammar pattern, or else one that suits the level.",
      fields: {
        instruction: `what to do, in ${native}, naming the pattern but not the answer`,
        sentence: `a short sentence in ${target}, with no gap, that has one mistake in the pattern or is to be transformed`,
        answer: "the whole sentence after the smallest change that follows the instruction",
        alternatives: "a list of other right answers; often empty",
        explanation: `one short sentence in ${native} that states the rule`,
      },
    },
  };
}
