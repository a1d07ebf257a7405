import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { summarizeItem, type ExerciseItem } from "@/core/exercises/items";
import type { LanguageCode } from "@/core/languages";
import { Card } from "@/src/components/ui/Card";
import { Divider } from "@/src/components/ui/Divider";
import { Text } from "@/src/components/ui/Text";

import { EXERCISE_VIEWS } from "./exerciseViews";
import { NativeLanguageText } from "./NativeLanguageText";
import { Solution } from "./Solution";

type MissCardProps = { item: ExerciseItem; lang: LanguageCode; response: string };

export function MissCard({ item, lang, response }: MissCardProps): ReactElement {
  const { question, solution } = summarizeItem(item);
  return (
    <Card style={styles.card}>
      <Text variant="captionStrong" color="ink">
        {EXERCISE_VIEWS[item.type].title}
      </Text>
      {question ? <NativeLanguageText variant="label">{question}</NativeLanguageText> : null}
      <Solution lines={solution} lang={lang} />
      {response && solution.length === 1 ? (
        <View>
          <Text variant="caption" color="muted">
            You answered
          </Text>
          <Text variant="reading" lang={lang}>
            {response}
          </Text>
        </View>
      ) : null}
      <Divider />
      <NativeLanguageText variant="caption" color="muted">
        {item.explanation}
      </NativeLanguageText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
