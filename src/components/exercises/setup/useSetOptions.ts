import { useState } from "react";
import { z } from "zod";

import type { ExerciseRequest } from "@/core/contracts/exercises";
import type { LanguageCode } from "@/core/languages";
import { EXERCISE_TYPES, exerciseTypeSchema, type ExerciseType } from "@/core/records/exercise";
import type { LibraryItem } from "@/core/records/types";
import { useLocalValue, useProfile, useRecord, useRecords } from "@/src/hooks/useRecords";
import { useSession } from "@/src/hooks/useSession";
import { useWrite } from "@/src/hooks/useWrite";
import type { LocalValue } from "@/src/storage/localValues";

/** Remembered from one set to the next. */
const CHOSEN_TYPES: LocalValue<ExerciseType[]> = {
  key: "exercise-types",
  schema: z.array(exerciseTypeSchema),
  defaultValue: [...EXERCISE_TYPES],
};

export type SetOptions = {
  request: ExerciseRequest;
  lang: LanguageCode;
  /** Undefined when the source is the learner's words. */
  item: LibraryItem | undefined;
  wordCount: number;
  /** Every type, except `starred` while `lang` has no starred word. */
  availableTypes: ExerciseType[];
  selectWords: (lang: LanguageCode) => void;
  selectItem: (itemId: string) => void;
  selectTypes: (types: ExerciseType[]) => void;
  toggleType: (type: ExerciseType) => void;
};

export function useSetOptions(initialItemId: string | undefined): SetOptions {
  const { store } = useSession();
  const write = useWrite();
  const { target_lang } = useProfile();
  const [wordsLang, setWordsLang] = useState(target_lang);
  const [itemId, setItemId] = useState(initialItemId);
  const item = useRecord("libraryItems", itemId);
  const lang = item?.lang ?? wordsLang;
  const words = useRecords("words").filter((word) => word.lang === lang);
  const hasStarredWords = words.some((word) => word.starred);
  const availableTypes = EXERCISE_TYPES.filter((type) => type !== "starred" || hasStarredWords);
  const types = useLocalValue(CHOSEN_TYPES).filter((type) => availableTypes.includes(type));

  return {
    request: { source: item ? { kind: "item", id: item.id } : { kind: "words", lang }, types },
    lang,
    item,
    wordCount: words.length,
    availableTypes,
    selectWords: (nextLang) => {
      setWordsLang(nextLang);
      setItemId(undefined);
    },
    selectItem: setItemId,
    selectTypes: (nextTypes) =>
      write((transaction) => transaction.setLocalValue(CHOSEN_TYPES, nextTypes)),
    toggleType: (toggledType) =>
      write((transaction) => {
        const chosenTypes = store.getLocalValue(CHOSEN_TYPES);
        const nextTypes = chosenTypes.includes(toggledType)
          ? chosenTypes.filter((type) => type !== toggledType)
          : [...chosenTypes, toggledType];
        transaction.setLocalValue(CHOSEN_TYPES, nextTypes);
      }),
  };
}
