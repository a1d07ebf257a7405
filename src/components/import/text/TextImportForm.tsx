import type { ReactElement } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { LANGUAGES } from "@/core/languages";
import {
  countPastedCharacters,
  MAX_TEXT_CHARACTERS,
  suggestTitle,
} from "@/core/library/textImportSchema";
import { formatNumber } from "@/core/text/format";
import type { ImportFormProps } from "@/src/components/import/ImportFormProps";
import { Button } from "@/src/components/ui/Button";
import { Footer } from "@/src/components/ui/Footer";
import { FormTextField } from "@/src/components/ui/FormTextField";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { Text } from "@/src/components/ui/Text";
import { useIsShortWindow } from "@/src/components/ui/useIsShortWindow";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useSession } from "@/src/hooks/useSession";
import { useToast } from "@/src/hooks/useToast";
import { importText } from "@/src/services/textImport";

import type { TextImportFormState } from "./useTextImportForm";

type TextImportFormProps = ImportFormProps & { form: TextImportFormState };

export function TextImportForm({
  lang,
  languageField,
  onImported,
  form,
}: TextImportFormProps): ReactElement {
  const { store } = useSession();
  const { showError } = useToast();
  const isShortWindow = useIsShortWindow();
  const isOnline = useIsOnline();
  const { control, handleSubmit } = form;
  const { isSubmitting } = useFormState({ control });
  const text = useWatch({ control, name: "text" });
  const characterCount = countPastedCharacters(text);

  const submitText = handleSubmit((values) =>
    importText(store, { ...values, lang }).then(onImported, showError),
  );

  return (
    <>
      <ScrollContent>
        {languageField}
        <FormTextField
          control={control}
          name="text"
          label="Text"
          lang={lang}
          placeholder={`Paste a story, an article or a song in ${LANGUAGES[lang].name}`}
          multiline
          autoCorrect={false}
          spellCheck={false}
          style={{ height: isShortWindow ? 120 : 220 }}
        />
        <Text
          variant="caption"
          color={characterCount > MAX_TEXT_CHARACTERS ? "bad" : "muted"}
          style={styles.counter}
        >
          {`${formatNumber(characterCount)} / ${formatNumber(MAX_TEXT_CHARACTERS)}`}
        </Text>
        <FormTextField
          control={control}
          name="title"
          label="Title"
          lang={lang}
          placeholder={suggestTitle(text) || "Taken from the first line"}
        />
      </ScrollContent>
      <Footer>
        <Button
          label="Import text"
          disabled={!isOnline}
          isLoading={isSubmitting}
          onPress={() => submitText()}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  counter: { alignSelf: "flex-end", marginTop: -6, marginBottom: -12 },
});
