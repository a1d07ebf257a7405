import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { z } from "zod";

import { getSampleSentences } from "@/dev/tutor/sampleSentences";
import { Banner } from "@/src/components/ui/Banner";
import { ListRow } from "@/src/components/ui/ListRow";
import { Sheet } from "@/src/components/ui/Sheet";
import { Text } from "@/src/components/ui/Text";
import { useLocalValue } from "@/src/hooks/useRecords";
import { useWrite } from "@/src/hooks/useWrite";
import type { ChatNoticeProps } from "@/src/services/AppServices";
import type { LocalValue } from "@/src/storage/localValues";

const IS_NOTICE_DISMISSED: LocalValue<boolean> = {
  key: "is-stand-in-notice-dismissed",
  schema: z.boolean(),
  defaultValue: false,
};

export function StandInNotice({ lang, onSelectSentence }: ChatNoticeProps): ReactElement | null {
  const write = useWrite();
  const isDismissed = useLocalValue(IS_NOTICE_DISMISSED);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (isDismissed || process.env.EXPO_PUBLIC_AI_MODEL) return null;
  return (
    <View style={styles.notice}>
      <Banner
        tone="info"
        icon="flask"
        title="This partner is scripted."
        message="For a real model, set AI_BASE_URL in .env."
        action={{ label: "Sentences to try", onPress: () => setIsSheetOpen(true) }}
        onDismiss={() =>
          write((transaction) => transaction.setLocalValue(IS_NOTICE_DISMISSED, true))
        }
      />
      {isSheetOpen && (
        <Sheet title="Sentences to try" hasRows onClose={() => setIsSheetOpen(false)}>
          <Text variant="caption" color="muted" style={styles.explanation}>
            The stand-in corrects a few kinds of mistake, such as these, and explains them in
            English. It leaves the rest unchecked. Until SPEECH_BASE_URL is set, it hears every
            recording as the first sentence.
          </Text>
          {getSampleSentences(lang).map((sentence) => (
            <ListRow
              key={sentence}
              title={sentence}
              titleLang={lang}
              onPress={() => {
                setIsSheetOpen(false);
                onSelectSentence(sentence);
              }}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, paddingVertical: 8 },
  explanation: { paddingHorizontal: 16, paddingBottom: 8 },
});
