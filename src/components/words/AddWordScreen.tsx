import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";

import { addWord, mergeMeaning, type WordChangeResult } from "@/core/words/wordChanges";
import { toWordFormInput, wordFormSchema, type WordFormValues } from "@/core/words/wordForm";
import { LanguageField } from "@/src/components/languages/LanguageField";
import { useProfile } from "@/src/hooks/useRecords";
import { useSession } from "@/src/hooks/useSession";
import { useToast } from "@/src/hooks/useToast";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";

import { SuggestionRow } from "./SuggestionRow";
import { useTermSuggestion } from "./useTermSuggestion";
import { WordForm } from "./WordForm";

export function AddWordScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { store } = useSession();
  const { showToast } = useToast();
  const [lang, setLang] = useState(useProfile().target_lang);
  const form = useForm({ resolver: zodResolver(wordFormSchema), defaultValues: toWordFormInput() });
  const suggestion = useTermSuggestion(useWatch({ control: form.control, name: "term" }), lang);

  const saveWord = (values: WordFormValues): Promise<WordChangeResult> => {
    const meaning = suggestion?.status === "found" ? suggestion.meaning : undefined;
    const fields = { ...values, ...(meaning && mergeMeaning(values, meaning)), lang };
    return store.write((transaction) => addWord(transaction, store, fields));
  };
  const acceptTranslation = (translation: string): void =>
    form.setValue("translation", translation, { shouldDirty: true, shouldValidate: true });

  return (
    <WordForm
      title="Add a word"
      form={form}
      lang={lang}
      autoFocusField="term"
      languageField={<LanguageField value={lang} onChange={setLang} />}
      suggestion={
        suggestion && <SuggestionRow suggestion={suggestion} onAccept={acceptTranslation} />
      }
      onSave={saveWord}
      onSaved={() => {
        showToast("Saved to Words");
        navigation.popTo("Tabs", { screen: "Words" });
      }}
    />
  );
}
