import type { ComponentType } from "react";

import type { ExerciseType } from "@/core/records/exercise";
import type { IconName } from "@/src/components/ui/Icon";

import { AppliedGrammar } from "./interactions/AppliedGrammar";
import { GapFill } from "./interactions/GapFill";
import { InformationExtraction } from "./interactions/InformationExtraction";
import type { InteractionProps } from "./interactions/InteractionLayout";
import { ListeningComprehension } from "./interactions/ListeningComprehension";
import { ReadingComprehension } from "./interactions/ReadingComprehension";
import { ReadingMatching } from "./interactions/ReadingMatching";
import { StarredRecall } from "./interactions/StarredRecall";
import { WordOrdering } from "./interactions/WordOrdering";

export type ExerciseView<T extends ExerciseType> = {
  title: string;
  description: string;
  icon: IconName;
  Interaction: ComponentType<InteractionProps<T>>;
};

export const EXERCISE_VIEWS: { [T in ExerciseType]: ExerciseView<T> } = {
  gap_fill: {
    title: "Gap fill",
    description: "Fill the blank in a sentence",
    icon: "puzzle-piece",
    Interaction: GapFill,
  },
  reading_comp: {
    title: "Reading comprehension",
    description: "Read a passage and answer",
    icon: "book-open",
    Interaction: ReadingComprehension,
  },
  listening_comp: {
    title: "Listening comprehension",
    description: "Hear a passage and answer",
    icon: "headphones",
    Interaction: ListeningComprehension,
  },
  word_order: {
    title: "Word ordering",
    description: "Tap tiles into a sentence",
    icon: "random",
    Interaction: WordOrdering,
  },
  starred: {
    title: "Starred words",
    description: "Recall and type a word",
    icon: "star",
    Interaction: StarredRecall,
  },
  reading_match: {
    title: "Reading matching",
    description: "Pair texts with their meanings",
    icon: "link",
    Interaction: ReadingMatching,
  },
  info_extract: {
    title: "Information extraction",
    description: "Find a fact in a notice or menu",
    icon: "search",
    Interaction: InformationExtraction,
  },
  grammar: {
    title: "Applied grammar",
    description: "Fix or transform a sentence",
    icon: "spell-check",
    Interaction: AppliedGrammar,
  },
};
