import { useQuery } from "@tanstack/react-query";
import type { Voice } from "expo-speech";

import type { LanguageCode } from "@/core/languages";
import { getRegister } from "@/core/tutor/grammar";
import { useIsAppActive } from "@/src/hooks/useIsAppActive";
import { useSpeech } from "@/src/hooks/useSpeech";
import { listVoices } from "@/src/services/speech";

type VoicePreview = {
  /** Undefined while they load. */
  voices: Voice[] | undefined;
  /** Speaks a sample with the saved voice and rate. Does nothing if the device has no voice. */
  playPreview: () => void;
};

export function useVoicePreview(lang: LanguageCode): VoicePreview {
  const { speak } = useSpeech(lang);
  // Refetched on return to the app, because voices are installed in the system's settings.
  const { data: voices } = useQuery({
    queryKey: ["deviceVoices", lang],
    queryFn: () => listVoices(lang),
    staleTime: 0,
    enabled: useIsAppActive(),
  });

  const playPreview = (): void => {
    if (voices?.length) void speak(getRegister(lang, "polite").example);
  };
  return { voices, playPreview };
}
