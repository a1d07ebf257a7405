import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import { z } from "zod";

import { MAX_LINK_TEXT_LENGTH } from "@/core/contracts/video";
import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";
import { AppError } from "@/core/errors";
import { LANGUAGES } from "@/core/languages";
import { parseVideoLink } from "@/core/video/links/parseVideoLink";
import { VIDEO_SITE_NAMES } from "@/core/video/links/VideoLink";
import type { ImportFormProps } from "@/src/components/import/ImportFormProps";
import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { Footer } from "@/src/components/ui/Footer";
import { FormTextField } from "@/src/components/ui/FormTextField";
import { IconButton } from "@/src/components/ui/IconButton";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { useIsOnline } from "@/src/hooks/useIsOnline";

import { useVideoImport } from "./useVideoImport";
import { VideoImportFailure } from "./VideoImportFailure";

/** Keeps the error from appearing while a link is still being typed. */
const ERROR_DELAY_MS = 400;

const formSchema = z.object({
  link: z.string().superRefine((text, context) => {
    const { errorCode } = parseVideoLink(text);
    if (errorCode) context.addIssue(getErrorMessage(new AppError(errorCode)));
  }),
});

export function VideoImportForm({
  lang,
  languageField,
  onImported,
}: ImportFormProps): ReactElement {
  const isOnline = useIsOnline();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { link: "" },
    mode: "onChange",
    delayError: ERROR_DELAY_MS,
  });
  const linkText = useWatch({ control, name: "link" });
  const { link } = parseVideoLink(linkText);
  const { isImporting, error, attemptedLang, importInLanguage, importWithCaptionFile } =
    useVideoImport(linkText, lang, onImported);

  const submitLink = handleSubmit(() => {
    Keyboard.dismiss();
    importInLanguage(lang);
  });

  return (
    <>
      <ScrollContent>
        {languageField}
        <FormTextField
          control={control}
          name="link"
          label="Video link"
          icon={link ? "check-circle" : "link"}
          placeholder="Paste a link"
          hint={link ? `${VIDEO_SITE_NAMES[link.site]} video` : "From YouTube or any PeerTube site"}
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_LINK_TEXT_LENGTH}
          readOnly={isImporting}
          onSubmitEditing={() => isOnline && submitLink()}
          trailing={
            linkText !== "" && (
              <IconButton
                icon="times"
                label="Clear link"
                color="muted"
                disabled={isImporting}
                onPress={() => reset()}
              />
            )
          }
        />
        {error ? (
          <VideoImportFailure
            error={error}
            attemptedLang={attemptedLang}
            onSelectLanguage={importInLanguage}
            onAttachFile={importWithCaptionFile}
          />
        ) : (
          <EmptyState
            icon="closed-captioning"
            title="Learn from a video"
            message={`Pick one with ${LANGUAGES[lang].name} captions, and study it line by line.`}
          />
        )}
      </ScrollContent>
      <Footer>
        <Button
          label={isImporting ? "Getting the captions…" : "Import video"}
          disabled={!isOnline}
          isLoading={isImporting}
          onPress={() => submitLink()}
        />
      </Footer>
    </>
  );
}
