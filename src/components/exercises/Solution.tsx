import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { SolutionLine } from "@/core/exercises/ExerciseRules";
import type { LanguageCode } from "@/core/languages";
import { Text } from "@/src/components/ui/Text";

import { NativeLanguageText } from "./NativeLanguageText";

export function Solution({
  lines,
  lang,
}: {
  lines: SolutionLine[];
  lang: LanguageCode;
}): ReactElement {
  return (
    <View>
      <Text variant="caption" color="muted">
        Right answer
      </Text>
      <View style={styles.lines}>
        {lines.map(({ text, meaning }) => (
          <View key={text}>
            <Text variant="reading" color="good" lang={lang}>
              {text}
            </Text>
            {meaning ? (
              <NativeLanguageText variant="captionStrong">{meaning}</NativeLanguageText>
            ) : null}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 8 },
});
