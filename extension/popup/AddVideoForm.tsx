import { useMutation } from "@tanstack/react-query";
import { useRef, type ReactElement } from "react";

import type { FunctionsClient } from "@/core/contracts/functionsClient";
import { addVideoLinkContract } from "@/core/contracts/video";
import { LANGUAGE_CODES, languageCodeSchema, LANGUAGES, type LanguageCode } from "@/core/languages";
import { VIDEO_SITE_NAMES, type VideoLink } from "@/core/video/links/VideoLink";

import { AddVideoFailure } from "./AddVideoFailure";
import { Button } from "./Button";
import { Notice } from "./Notice";
import { saveLanguage } from "./storedState";
import { Theme } from "./Theme";
import { useLessonLanguage } from "./useLessonLanguage";

const RESULT_TITLES = { added: "Added to your library", duplicate: "Already in your library" };

type AddVideoFormProps = { api: FunctionsClient; link: VideoLink; pageTitle: string | undefined };

export function AddVideoForm({ api, link, pageTitle }: AddVideoFormProps): ReactElement {
  const [selectedLang, setSelectedLang] = useLessonLanguage(api);
  const submitButtonRef = useRef<HTMLButtonElement>(null);
  const {
    mutate: addVideo,
    reset,
    data: result,
    error,
    isPending,
  } = useMutation({
    mutationFn: (lang: LanguageCode) => api.call(addVideoLinkContract, { link: link.url, lang }),
    onMutate: (lang) => {
      setSelectedLang(lang);
      // The request removes the "Add in …" buttons, and one of them may have the focus.
      submitButtonRef.current?.focus();
    },
    onSuccess: (_result, lang) => saveLanguage(lang),
  });

  return (
    <>
      <Theme lang={selectedLang} />
      <section className="card">
        <span className="video-badge" />
        <div>
          <h2 dir="auto">{result?.title ?? pageTitle ?? `${VIDEO_SITE_NAMES[link.site]} video`}</h2>
          <p className="caption">{new URL(link.url).host}</p>
        </div>
      </section>
      {result ? (
        <Notice tone="success" title={RESULT_TITLES[result.status]}>
          Open Library in the app to study it.
        </Notice>
      ) : (
        <form
          onSubmit={(event) => {
            event.preventDefault();
            if (selectedLang) addVideo(selectedLang);
          }}
        >
          <div className="field">
            <label htmlFor="language">Language</label>
            <select
              id="language"
              required
              value={selectedLang ?? ""}
              disabled={isPending}
              onChange={(event) => {
                setSelectedLang(languageCodeSchema.parse(event.target.value));
                reset();
              }}
            >
              <option value="" hidden>
                Choose a language
              </option>
              {LANGUAGE_CODES.map((lang) => (
                <option key={lang} value={lang}>
                  {LANGUAGES[lang].name}
                </option>
              ))}
            </select>
          </div>
          {error && <AddVideoFailure error={error} onSelectLanguage={addVideo} />}
          <Button
            ref={submitButtonRef}
            type="submit"
            autoFocus
            isDisabled={isPending}
            aria-busy={isPending}
          >
            {isPending ? "Getting the captions…" : "Add to library"}
          </Button>
        </form>
      )}
    </>
  );
}
