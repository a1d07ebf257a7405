import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import type { FunctionsClient } from "@/core/contracts/functionsClient";
import { getTargetLanguageContract } from "@/core/contracts/video";
import type { LanguageCode } from "@/core/languages";

import { loadLanguage } from "./storedState";

/** Starts as the language of the last added video, or else as the profile's target language. */
export function useLessonLanguage(
  api: FunctionsClient,
): [LanguageCode | undefined, (lang: LanguageCode) => void] {
  const [selectedLang, setSelectedLang] = useState(loadLanguage);
  const { data } = useQuery({
    queryKey: ["targetLanguage"],
    queryFn: () => api.call(getTargetLanguageContract, {}),
    enabled: selectedLang === undefined,
    // The next account to sign in must not see this one's result.
    gcTime: 0,
  });
  return [selectedLang ?? data?.lang ?? undefined, setSelectedLang];
}
