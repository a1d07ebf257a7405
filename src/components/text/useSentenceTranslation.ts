import { useQuery } from "@tanstack/react-query";

import { translateSentenceContract } from "@/core/contracts/dictionary";
import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";
import type { LanguageCode } from "@/core/languages";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useProfile } from "@/src/hooks/useRecords";
import { useServices } from "@/src/hooks/useServices";

type SentenceTranslation = {
  translation?: string;
  /** Why there is no translation, in the learner's words. */
  errorMessage?: string;
  isLoading: boolean;
  retry: () => void;
};

/** Translates `text` into the learner's language while `isEnabled`. Results are cached. */
export function useSentenceTranslation(
  text: string,
  lang: LanguageCode,
  isEnabled: boolean,
): SentenceTranslation {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const request = { text, lang, native_lang: useProfile().native_lang };
  const { data, error, refetch } = useQuery({
    queryKey: ["sentenceTranslation", request],
    queryFn: () => api.call(translateSentenceContract, request),
    enabled: isEnabled && isOnline,
  });

  const idleState = { isLoading: false, retry: () => void refetch() };
  if (!isEnabled) return idleState;
  if (data) return { ...idleState, translation: data.translation };
  if (!isOnline) return { ...idleState, errorMessage: "Translating needs a connection." };
  if (error) return { ...idleState, errorMessage: getErrorMessage(error) };
  return { ...idleState, isLoading: true };
}
