import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Word } from "@/core/records/types";
import { Icon } from "@/src/components/ui/Icon";
import { Petals } from "@/src/components/ui/Petals";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

export function WordRow({ word }: { word: Word }): ReactElement {
  const navigation = useAppNavigation();
  const { id, term, lang, box, score, starred } = word;
  const translation = word.translation || "No meaning yet";

  return (
    <Touchable
      aria-label={`${term}, ${translation}, box ${box}, score ${score}${starred ? ", starred" : ""}`}
      onPress={() => navigation.navigate("WordDetail", { wordId: id })}
      style={styles.row}
    >
      <ThemeProvider lang={lang}>
        <Petals filledCount={box} size={36} />
      </ThemeProvider>
      <View style={styles.texts}>
        <View style={styles.termLine}>
          <Text variant="label" lang={lang} numberOfLines={1} style={styles.term}>
            {term}
          </Text>
          {starred && <Icon name="star" size={12} color="star" />}
        </View>
        <Text variant="caption" color="muted" numberOfLines={1} style={styles.translation}>
          {translation}
        </Text>
      </View>
      <View style={styles.progress}>
        <Text variant="label">{score}</Text>
        <Text variant="caption" color="muted">{`Box ${box}`}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  texts: { flex: 1 },
  termLine: { flexDirection: "row", alignItems: "center", gap: 6 },
  term: { flexShrink: 1 },
  translation: { textAlign: "left" },
  progress: { alignItems: "flex-end" },
});
