import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { joinTiles } from "@/core/exercises/types/wordOrder";
import { isRightToLeft } from "@/core/languages";
import { Card } from "@/src/components/ui/Card";
import { Text } from "@/src/components/ui/Text";

import { InteractionLayout, type InteractionProps } from "./InteractionLayout";
import { Question } from "./Question";
import { Tile, TilePlaceholder } from "./Tile";

export function WordOrdering({
  content: { meaning, tiles },
  lang,
  result,
  onSubmit,
}: InteractionProps<"word_order">): ReactElement {
  // Indexes into `tiles`, because a sentence can repeat a word.
  const [placedIndexes, setPlacedIndexes] = useState<number[]>([]);
  const isComplete = placedIndexes.length === tiles.length;
  const sentence = joinTiles(
    placedIndexes.map((index) => tiles[index]),
    lang,
  );
  const rowStyle = [styles.tiles, isRightToLeft(lang) && styles.rightToLeft];
  const gradedState = result?.verdict === "incorrect" ? "incorrect" : "correct";

  return (
    <InteractionLayout response={isComplete ? sentence : ""} result={result} onSubmit={onSubmit}>
      <Question text={meaning} />
      <Card role="group" aria-label="Your sentence" style={[rowStyle, styles.sentence]}>
        {placedIndexes.length === 0 && (
          <Text color="muted" isCentered style={styles.hint}>
            {result ? "You skipped this one" : "Tap the words in order"}
          </Text>
        )}
        {placedIndexes.map((index) => (
          <Tile
            key={index}
            text={tiles[index]}
            lang={lang}
            state={result ? gradedState : "placed"}
            disabled={result !== undefined}
            onPress={() =>
              setPlacedIndexes(placedIndexes.filter((placedIndex) => placedIndex !== index))
            }
          />
        ))}
      </Card>
      {!result && (
        <View role="group" aria-label="Words to place" style={[rowStyle, styles.bank]}>
          {tiles.map((tile, index) =>
            placedIndexes.includes(index) ? (
              <TilePlaceholder key={index} text={tile} lang={lang} />
            ) : (
              <Tile
                key={index}
                text={tile}
                lang={lang}
                state="plain"
                onPress={() => setPlacedIndexes([...placedIndexes, index])}
              />
            ),
          )}
        </View>
      )}
    </InteractionLayout>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  rightToLeft: { flexDirection: "row-reverse" },
  // Three rows high from the start, so that placing a tile does not shift the ones below.
  sentence: { minHeight: 178, padding: 12, alignContent: "flex-start" },
  hint: { flex: 1, marginTop: 64 },
  bank: { justifyContent: "center", marginTop: 8 },
});
