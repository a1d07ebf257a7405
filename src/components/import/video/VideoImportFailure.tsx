import type { ReactElement } from "react";

import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";
import { LANGUAGES, type LanguageCode } from "@/core/languages";
import { canRetryWithCaptionFile, getAvailableLanguages } from "@/core/video/importErrors";
import { Banner } from "@/src/components/ui/Banner";
import { Icon } from "@/src/components/ui/Icon";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { ListRow } from "@/src/components/ui/ListRow";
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
  const rowProps = { disabled: !isOnline, trailing: <Icon name="chevron-right" color="muted" /> };

  return (
    <>
      <Banner tone="error" message={getErrorMessage(error)} />
      {canRetryWithCaptionFile(error) && (
        <RowGroup>
          {getAvailableLanguages(error).map((lang) => (
            <ThemeProvider key={lang} lang={lang}>
              <ListRow
                {...rowProps}
                title={`Import in ${LANGUAGES[lang].name}`}
                leading={<IconBadge icon="closed-captioning" />}
                onPress={() => onSelectLanguage(lang)}
              />
            </ThemeProvider>
          ))}
          <ListRow
            {...rowProps}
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
