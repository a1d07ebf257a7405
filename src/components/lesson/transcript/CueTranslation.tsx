import type { ReactElement } from "react";

import type { LanguageCode } from "@/core/languages";
import { useSentenceTranslation } from "@/src/components/text/useSentenceTranslation";
import { Text } from "@/src/components/ui/Text";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";
import { useProfile } from "@/src/hooks/useRecords";

export function CueTranslation({ text, lang }: { text: string; lang: LanguageCode }): ReactElement {
  const { native_lang } = useProfile();
  const { translation, errorMessage } = useSentenceTranslation(text, lang);
  useAnnouncement(translation ?? errorMessage);

  return (
    <Text
      variant="caption"
      color={errorMessage ? "bad" : "muted"}
      lang={translation ? native_lang : undefined}
      aria-live="polite"
    >
      {translation ?? errorMessage ?? "Translating…"}
    </Text>
  );
}
