import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { diffCorrection, type DiffSegment } from "@/core/tutor/correctionDiff";
import { Card } from "@/src/components/ui/Card";
import { useTheme } from "@/src/theme/ThemeProvider";

import { AnswerField } from "./AnswerField";
import { InteractionLayout, type InteractionProps } from "./InteractionLayout";
import { Question } from "./Question";
import { SentenceText } from "./SentenceText";

/** Keeps removed text from joining up with its replacement, as Arabic letters would. */
const THIN_SPACE = "\u2009";

export function AppliedGrammar({
  content: { instruction, sentence, answer },
  lang,
  result,
  onSubmit,
}: InteractionProps<"grammar">): ReactElement {
  const [text, setText] = useState(sentence);
  const response = text.trim() === sentence ? "" : text.trim();

  return (
    <InteractionLayout response={response} result={result} onSubmit={onSubmit}>
      <Question text={instruction} />
      <Card>
        <SentenceText lang={lang}>
          {result
            ? diffCorrection(sentence, answer, lang).map((segment, index) => (
                <Segment key={index} segment={segment} />
              ))
            : sentence}
        </SentenceText>
      </Card>
      <AnswerField
        label="Your version"
        hint={result ? undefined : "Change only what needs changing."}
        lang={lang}
        value={text}
        result={result}
        multiline
        // Makes Enter submit. react-native-web does not know its successor, `submitBehavior`.
        blurOnSubmit
        onChangeText={setText}
        onSubmitEditing={response ? () => onSubmit(response) : undefined}
        style={styles.field}
      />
    </InteractionLayout>
  );
}

function Segment({ segment: { kind, text } }: { segment: DiffSegment }): ReactElement | string {
  const { colors } = useTheme();
  if (kind === "unchanged") return text;
  return kind === "added" ? (
    <SentenceText
      variant="term"
      color="good"
      style={[styles.added, { backgroundColor: colors.goodTint }]}
    >
      {text}
    </SentenceText>
  ) : (
    <>
      <SentenceText color="muted" style={styles.removed}>
        {text}
      </SentenceText>
      {THIN_SPACE}
    </>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 88 },
  added: { borderRadius: 6 },
  removed: { textDecorationLine: "line-through" },
});
