import { useEffect, useRef, useState } from "react";

import { LANGUAGES, type LanguageCode } from "@/core/languages";
import { PREFERRED_VOICES, speakText, stopSpeech, type SpeechOutcome } from "@/src/services/speech";

import { useSession } from "./useSession";
import { useToast } from "./useToast";

const SLOW_RATE_FACTOR = 0.65;

type SpeechControls = {
  isSpeaking: boolean;
  speak: (text: string, options?: { isSlow?: boolean }) => Promise<SpeechOutcome>;
  stop: () => void;
};

/** Speaks with the voice and rate from Settings, and says so when the device has no voice. */
export function useSpeech(lang: LanguageCode): SpeechControls {
  const { store } = useSession();
  const { showToast } = useToast();
  const [isSpeaking, setIsSpeaking] = useState(false);
  const activeUtteranceCount = useRef(0);

  useEffect(
    () => () => {
      if (activeUtteranceCount.current > 0) void stopSpeech();
    },
    [],
  );

  const speak: SpeechControls["speak"] = async (text, options) => {
    const [profile] = store.getRecords("profiles");
    const rate = profile.tts_rate * (options?.isSlow ? SLOW_RATE_FACTOR : 1);
    const voiceId = store.getLocalValue(PREFERRED_VOICES)[lang];

    activeUtteranceCount.current += 1;
    setIsSpeaking(true);
    // Android rejects if its speech engine cannot list the voices.
    const outcome = await speakText({ text, lang, rate, voiceId }).catch(() => "no_voice" as const);
    activeUtteranceCount.current -= 1;
    setIsSpeaking(activeUtteranceCount.current > 0);

    if (outcome === "no_voice") {
      showToast(
        `This device has no ${LANGUAGES[lang].name} voice. Add one in its speech settings.`,
      );
    }
    return outcome;
  };

  return { isSpeaking, speak, stop: () => void stopSpeech() };
}
