import type { ReactElement } from "react";

import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";
import { getErrorCode } from "@/core/errors";
import { LANGUAGES, type LanguageCode } from "@/core/languages";
import { getAvailableLanguages } from "@/core/video/importErrors";

import { Notice } from "./Notice";

type AddVideoFailureProps = { error: Error; onSelectLanguage: (lang: LanguageCode) => void };

export function AddVideoFailure({ error, onSelectLanguage }: AddVideoFailureProps): ReactElement {
  const isRefused = getErrorCode(error) === "video_site_refused";
  return (
    <>
      <Notice tone="error">
        {getErrorMessage(error)}
        {isRefused && " Or import the link in the app, and attach a caption file there."}
      </Notice>
      <div className="chips">
        {getAvailableLanguages(error).map((lang) => (
          <button key={lang} type="button" onClick={() => onSelectLanguage(lang)}>
            Add in {LANGUAGES[lang].name}
          </button>
        ))}
      </div>
    </>
  );
}
