import type { ReactElement } from "react";

import { LANGUAGES, type LanguageCode } from "@/core/languages";
import { canRetryWithCaptionFile, getAvailableLanguages } from "@/core/video/importErrors";
import { ErrorBanner } from "@/src/components/ui/ErrorBanner";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { NavigationRow } from "@/src/components/ui/NavigationRow";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

type VideoImportFailureProps = {
  error: Error;
  attemptedLang: LanguageCode;
  onSelectLanguage: (lang: LanguageCode) => void;
  onAttachFile: () => void;
};

/** Says why an import failed, and offers the ways in which it could still succeed. */
export function VideoImportFailure({
  error,
  attemptedLang,
  onSelectLanguage,
  onAttachFile,
}: VideoImportFailureProps): ReactElement {
  const isOnline = useIsOnline();

  return (
    <>
      <ErrorBanner error={error} />
      {canRetryWithCaptionFile(error) && (
        <RowGroup>
          {getAvailableLanguages(error).map((lang) => (
            <ThemeProvider key={lang} lang={lang}>
              <NavigationRow
                disabled={!isOnline}
                title={`Import in ${LANGUAGES[lang].name}`}
                leading={<IconBadge icon="closed-captioning" />}
                onPress={() => onSelectLanguage(lang)}
              />
            </ThemeProvider>
          ))}
          <NavigationRow
            disabled={!isOnline}
            title="Attach a caption file"
            subtitle={`An SRT or WebVTT file in ${LANGUAGES[attemptedLang].name}`}
            leading={<IconBadge icon="paperclip" />}
            onPress={onAttachFile}
          />
        </RowGroup>
      )}
    </>
  );
}
