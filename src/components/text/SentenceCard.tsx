import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { LanguageCode } from "@/core/languages";
import { Button } from "@/src/components/ui/Button";
import { Text } from "@/src/components/ui/Text";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useProfile } from "@/src/hooks/useRecords";
import { useTheme } from "@/src/theme/ThemeProvider";

import { useSentenceTranslation } from "./useSentenceTranslation";

type SentenceCardProps = { sentence: string; lang: LanguageCode };

/** The translation of the sentence around the selected word. */
export function SentenceCard({ sentence, lang }: SentenceCardProps): ReactElement {
  const { colors } = useTheme();
  const { native_lang } = useProfile();
  const isOnline = useIsOnline();
  const { translation, errorMessage, retry } = useSentenceTranslation(sentence, lang);
  useAnnouncement(translation ?? errorMessage);

  return (
    <View aria-live="polite" style={[styles.card, { borderColor: colors.graphic }]}>
      {translation ? (
        <Text lang={native_lang}>{translation}</Text>
      ) : (
        <Text color="muted">{errorMessage ?? "Translating…"}</Text>
      )}
      {errorMessage && isOnline ? (
        <Button label="Try again" variant="text" onPress={retry} style={styles.retryButton} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: 4, paddingLeft: 12, borderLeftWidth: 3 },
  retryButton: { alignSelf: "flex-start" },
});
