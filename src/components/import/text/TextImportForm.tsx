import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";

import { LANGUAGES } from "@/core/languages";
import {
  countPastedCharacters,
  MAX_TEXT_CHARACTERS,
  suggestTitle,
  textImportSchema,
} from "@/core/library/textImportSchema";
import { formatNumber } from "@/core/text/format";
import type { ImportFormProps } from "@/src/components/import/ImportFormProps";
import { Button } from "@/src/components/ui/Button";
import { DiscardGuard } from "@/src/components/ui/DiscardGuard";
import { Footer } from "@/src/components/ui/Footer";
import { FormTextField } from "@/src/components/ui/FormTextField";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { Text } from "@/src/components/ui/Text";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useSession } from "@/src/hooks/useSession";
import { useToast } from "@/src/hooks/useToast";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { importText } from "@/src/services/textImport";

export function TextImportForm({ lang, languageField }: ImportFormProps): ReactElement {
  const navigation = useAppNavigation();
  const { store } = useSession();
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(textImportSchema),
    defaultValues: { title: "", text: "" },
  });
  const text = useWatch({ control, name: "text" });
  const characterCount = countPastedCharacters(text);

  const submitText = handleSubmit((values) =>
    importText(store, { ...values, lang }).then(
      (itemId) => navigation.replace("Reader", { itemId }),
      showError,
    ),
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
          style={styles.textInput}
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
          isLoading={formState.isSubmitting}
          onPress={() => submitText()}
        />
      </Footer>
      <DiscardGuard hasUnsavedText={characterCount > 0} />
    </>
  );
}

const styles = StyleSheet.create({
  textInput: { height: 220 },
  counter: { alignSelf: "flex-end", marginTop: -6, marginBottom: -12 },
});
