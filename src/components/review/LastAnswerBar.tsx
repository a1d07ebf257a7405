import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { MIN_TOUCH_SIZE } from "@/src/theme/metrics";

import type { ReviewAnswer } from "./useReviewRound";

type LastAnswerBarProps = { answer: ReviewAnswer | undefined; onUndo: () => void };

/** Repeats the previous card's meaning, for a learner who answered without turning it. */
export function LastAnswerBar({ answer, onUndo }: LastAnswerBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      {answer && (
        <>
          <Icon name={answer.knew ? "check" : "redo"} size={12} color="onFill" />
          <Text
            variant="captionStrong"
            color="onFill"
            lang={answer.word.lang}
            numberOfLines={1}
            style={styles.term}
          >
            {answer.word.term}
          </Text>
          <Text variant="caption" color="onFill" numberOfLines={1} style={styles.translation}>
            {answer.word.translation}
          </Text>
          <Touchable onPress={onUndo} style={styles.undo}>
            <Text variant="label" color="onFill">
              Undo
            </Text>
          </Touchable>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 8 },
  term: { flexShrink: 1 },
  translation: { flex: 1, textAlign: "left" },
  undo: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
});
