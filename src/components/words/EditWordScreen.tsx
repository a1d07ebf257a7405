import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";

import { isUnspacedLanguage } from "@/core/languages";
import type { Word } from "@/core/records/types";
import { editWord } from "@/core/words/wordChanges";
import { toWordFormInput, wordFormSchema } from "@/core/words/wordForm";
import { MissingRecordScreen } from "@/src/components/ui/MissingRecordScreen";
import { useRecord } from "@/src/hooks/useRecords";
import { useSession } from "@/src/hooks/useSession";
import type { ScreenProps } from "@/src/navigation/routes";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";

import { WordForm } from "./WordForm";

export function EditWordScreen({ route }: ScreenProps<"EditWord">): ReactElement {
  const storedWord = useRecord("words", route.params.wordId);

  // The form outlives the record, which a changed term replaces and another device may delete.
  const [word, setWord] = useState(storedWord);
  if (storedWord && storedWord !== word) setWord(storedWord);

  return word ? <EditWordForm word={word} /> : <MissingRecordScreen recordName="word" />;
}

function EditWordForm({ word }: { word: Word }): ReactElement {
  const navigation = useAppNavigation();
  const { store } = useSession();
  const form = useForm({
    resolver: zodResolver(wordFormSchema),
    values: toWordFormInput(word),
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });

  const leaveScreen = (wordId: string): void => {
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute && wordId === word.id) {
      navigation.dispatch(StackActions.popTo(previousRoute.name, previousRoute.params));
    } else {
      navigation.popTo("WordDetail", { wordId });
    }
  };

  return (
    <WordForm
      title="Edit word"
      form={form}
      lang={word.lang}
      autoFocusField={word.translation ? undefined : "translation"}
      hasReadingField={word.reading !== null || isUnspacedLanguage(word.lang)}
      onSave={(values) => store.write((transaction) => editWord(transaction, store, word, values))}
      onSaved={leaveScreen}
    />
  );
}
