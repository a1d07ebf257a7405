import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { joinMeanings } from "@/core/exercises/types/readingMatch";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { useProfile } from "@/src/hooks/useRecords";
import { CARD_RADIUS, MIN_TOUCH_SIZE } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";

import { AnswerOption } from "./AnswerOption";
import { InteractionLayout, type InteractionProps } from "./InteractionLayout";
import type { OptionState } from "./optionAppearances";

export function ReadingMatching({
  content: { texts, meanings, options },
  lang,
  result,
  onSubmit,
}: InteractionProps<"reading_match">): ReactElement {
  const { native_lang } = useProfile();
  // The meaning given to each text; empty until one is chosen.
  const [choices, setChoices] = useState(texts.map(() => ""));
  const [selectedIndex, setSelectedIndex] = useState(0);
  const activeIndex = choices[selectedIndex] ? choices.indexOf("") : selectedIndex;
  const remainingOptions = options.filter((option) => !choices.includes(option));

  const setChoice = (textIndex: number, meaning: string): void => {
    setChoices(choices.map((choice, index) => (index === textIndex ? meaning : choice)));
    setSelectedIndex(textIndex);
  };

  const getChoiceState = (index: number): OptionState => {
    if (!result) return "placed";
    return choices[index] === meanings[index] ? "correct" : "incorrect";
  };

  return (
    <InteractionLayout
      // Check appears last, because on a small phone it would hide the remaining options.
      response={remainingOptions.length === 0 ? joinMeanings(choices) : undefined}
      result={result}
      onSubmit={onSubmit}
    >
      <RowGroup>
        {texts.map((text, index) => (
          <View key={text} role="group" aria-label={`Text ${index + 1}`} style={styles.pair}>
            <Text variant="reading" lang={lang}>
              {text}
            </Text>
            {choices[index] ? (
              <AnswerOption
                text={choices[index]}
                lang={native_lang}
                state={getChoiceState(index)}
                isFlat
                disabled={result !== undefined}
                onPress={() => setChoice(index, "")}
              />
            ) : (
              !result && (
                <EmptySlot
                  isActive={index === activeIndex}
                  onPress={() => setSelectedIndex(index)}
                />
              )
            )}
          </View>
        ))}
      </RowGroup>
      {!result &&
        remainingOptions.map((option) => (
          <AnswerOption
            key={option}
            text={option}
            lang={native_lang}
            onPress={() => setChoice(activeIndex, option)}
          />
        ))}
    </InteractionLayout>
  );
}

function EmptySlot({
  isActive,
  onPress,
}: {
  isActive: boolean;
  onPress: () => void;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.slot, { borderColor: isActive ? colors.graphic : colors.line }]}
    >
      <Text variant={isActive ? "captionStrong" : "caption"} color={isActive ? "ink" : "muted"}>
        {isActive ? "Pick its match below" : "Match this one"}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pair: { gap: 8, paddingHorizontal: 16, paddingVertical: 12 },
  slot: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: 10,
    borderWidth: 2,
    borderStyle: "dashed",
    borderRadius: CARD_RADIUS,
  },
});
