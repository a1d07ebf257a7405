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
  retry: () => void;
};

/** Translates `text` into the learner's language. Results are cached. */
export function useSentenceTranslation(text: string, lang: LanguageCode): SentenceTranslation {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const request = { text, lang, native_lang: useProfile().native_lang };
  const { data, error, refetch } = useQuery({
    queryKey: ["sentenceTranslation", request],
    queryFn: () => api.call(translateSentenceContract, request),
    enabled: isOnline,
  });

  const retry = (): void => void refetch();
  if (data) return { retry, translation: data.translation };
  if (!isOnline) return { retry, errorMessage: "Translating needs a connection." };
  return { retry, errorMessage: error ? getErrorMessage(error) : undefined };
}
