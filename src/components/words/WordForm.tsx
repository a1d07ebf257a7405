import type { ReactElement, ReactNode } from "react";
import { useFormState, type UseFormReturn } from "react-hook-form";

import type { LanguageCode } from "@/core/languages";
import type { WordChangeResult } from "@/core/words/wordChanges";
import type { WordFormInput, WordFormValues } from "@/core/words/wordForm";
import { Button } from "@/src/components/ui/Button";
import { DiscardGuard } from "@/src/components/ui/DiscardGuard";
import { Footer } from "@/src/components/ui/Footer";
import { FormTextField } from "@/src/components/ui/FormTextField";
import { Header } from "@/src/components/ui/Header";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { useProfile } from "@/src/hooks/useRecords";
import { useToast } from "@/src/hooks/useToast";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

type WordFormProps = {
  title: string;
  form: UseFormReturn<WordFormInput, unknown, WordFormValues>;
  lang: LanguageCode;
  autoFocusField?: keyof WordFormInput;
  hasReadingField?: boolean;
  languageField?: ReactNode;
  /** Shown below the translation. */
  suggestion?: ReactNode;
  onSave: (values: WordFormValues) => Promise<WordChangeResult>;
  /** Not called for a duplicate, which opens the existing word. */
  onSaved: (wordId: string) => void;
};

/** The screen for adding a word and for editing one. */
export function WordForm({
  title,
  form,
  lang,
  autoFocusField,
  hasReadingField,
  languageField,
  suggestion,
  onSave,
  onSaved,
}: WordFormProps): ReactElement {
  const { control, handleSubmit, setFocus } = form;
  const { isDirty, isSubmitting } = useFormState({ control });
  const navigation = useAppNavigation();
  const { native_lang } = useProfile();
  const { showToast, showError } = useToast();

  const leaveForm = ({ wordId, isDuplicate }: WordChangeResult): void => {
    if (!isDuplicate) return onSaved(wordId);
    showToast("You already have this word.");
    navigation.popTo("WordDetail", { wordId });
  };
  const submitForm = handleSubmit((values) => onSave(values).then(leaveForm, showError));

  return (
    <ThemeProvider lang={lang}>
      <Screen>
        <Header title={title} />
        <ScrollContent>
          {languageField}
          <FormTextField
            control={control}
            name="term"
            label="Word or phrase"
            lang={lang}
            autoFocus={autoFocusField === "term"}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus("translation")}
          />
          <FormTextField
            control={control}
            name="translation"
            label="Translation"
            placeholder="Looked up if left empty"
            lang={native_lang}
            autoFocus={autoFocusField === "translation"}
            autoCapitalize="none"
            enterKeyHint="done"
            onSubmitEditing={() => submitForm()}
          />
          {suggestion}
          {hasReadingField && (
            <FormTextField
              control={control}
              name="reading"
              label="Reading"
              placeholder="Optional"
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
          <FormTextField
            control={control}
            name="example"
            label="Example sentence"
            placeholder="Optional"
            lang={lang}
            multiline
          />
          <FormTextField
            control={control}
            name="definition"
            label="Note"
            placeholder="Optional"
            lang={native_lang}
            multiline
          />
        </ScrollContent>
        <Footer>
          <Button label="Save" isLoading={isSubmitting} onPress={() => submitForm()} />
        </Footer>
        <DiscardGuard hasUnsavedText={isDirty} />
      </Screen>
    </ThemeProvider>
  );
}
