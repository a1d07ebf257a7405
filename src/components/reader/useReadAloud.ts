import { useEffect, useEffectEvent, useState } from "react";

import type { LanguageCode } from "@/core/languages";
import { sliceRange, type TextRange } from "@/core/text/ranges";
import { splitSentences } from "@/core/text/sentences";
import type { WordSelection } from "@/src/components/text/WordSelection";
import { useSpeech } from "@/src/hooks/useSpeech";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import type { SpeechOutcome } from "@/src/services/speech";

import type { Paging } from "./usePaging";

type ReadAloudOptions = {
  lang: LanguageCode;
  /** Undefined while the page downloads, and reading waits for it. */
  pageText: string | undefined;
  paging: Paging;
  /** Selecting a word pauses the reading. */
  selection: WordSelection;
};

type ReadAloud = {
  isPlaying: boolean;
  /** The sentence being spoken. */
  spokenRange: TextRange | undefined;
  /** Resumes at the paused sentence, or starts at the top of any other page. */
  togglePlayback: () => void;
};

export function useReadAloud({ lang, pageText, paging, selection }: ReadAloudOptions): ReadAloud {
  const navigation = useAppNavigation();
  const speech = useSpeech(lang);
  const { pageNumber } = paging;
  const [isPlaying, setIsPlaying] = useState(false);
  const [cursor, setCursor] = useState({ pageNumber, sentenceIndex: 0 });
  if (cursor.pageNumber !== pageNumber) setCursor({ pageNumber, sentenceIndex: 0 });

  const sentences = isPlaying && pageText ? splitSentences(pageText, lang) : [];
  const spokenRange = sentences.at(cursor.sentenceIndex);
  const shouldSpeak = isPlaying && pageText !== undefined;

  // A scanned page has no sentence, and is skipped.
  const speakSentence = useEffectEvent(async (): Promise<SpeechOutcome> =>
    pageText && spokenRange ? speech.speak(sliceRange(pageText, spokenRange)) : "finished",
  );

  const handleOutcome = useEffectEvent((outcome: SpeechOutcome) => {
    if (outcome !== "finished") {
      setIsPlaying(false);
    } else if (cursor.sentenceIndex + 1 < sentences.length) {
      setCursor({ pageNumber, sentenceIndex: cursor.sentenceIndex + 1 });
    } else if (pageNumber < paging.pageCount) {
      paging.turnPage(paging.nextPageSide);
    } else {
      setIsPlaying(false);
      setCursor({ pageNumber, sentenceIndex: 0 });
    }
  });
  const stopSpeaking = useEffectEvent(speech.stop);

  useEffect(() => {
    if (!shouldSpeak) return;
    let isCurrent = true;
    void speakSentence().then((outcome) => isCurrent && handleOutcome(outcome));
    return () => {
      isCurrent = false;
      stopSpeaking();
    };
  }, [shouldSpeak, cursor]);

  useEffect(() => navigation.addListener("blur", () => setIsPlaying(false)), [navigation]);
  useEffect(
    () => selection.subscribe(() => selection.getSelectedWord() && setIsPlaying(false)),
    [selection],
  );

  const togglePlayback = (): void => {
    selection.clear();
    setIsPlaying(!isPlaying);
  };

  return { isPlaying, spokenRange, togglePlayback };
}
