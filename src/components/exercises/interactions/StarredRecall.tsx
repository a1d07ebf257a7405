import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LANGUAGES } from "@/core/languages";
import { Card } from "@/src/components/ui/Card";
import { Divider } from "@/src/components/ui/Divider";
import { Icon } from "@/src/components/ui/Icon";

import { NativeLanguageText } from "../NativeLanguageText";
import { AnswerField } from "./AnswerField";
import { ClozeSentence } from "./ClozeSentence";
import { InteractionLayout, type InteractionProps } from "./InteractionLayout";

export function StarredRecall({
  content: { clue, cloze },
  lang,
  result,
  onSubmit,
}: InteractionProps<"starred">): ReactElement {
  const [text, setText] = useState("");
  const response = text.trim();

  return (
    <InteractionLayout response={response} result={result} onSubmit={onSubmit}>
      <Card style={styles.card}>
        <View style={styles.clueRow}>
          <Icon name="star" size={18} color="star" />
          <NativeLanguageText variant="title" style={styles.clue}>
            {clue}
          </NativeLanguageText>
        </View>
        {cloze && <Divider />}
        {cloze && <ClozeSentence cloze={cloze} lang={lang} isRevealed={result !== undefined} />}
      </Card>
      <AnswerField
        label={`The word in ${LANGUAGES[lang].name}`}
        lang={lang}
        value={text}
        result={result}
        autoFocus
        onChangeText={setText}
        onSubmitEditing={response ? () => onSubmit(response) : undefined}
      />
    </InteractionLayout>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  clueRow: { flexDirection: "row", alignItems: "center", gap: 12 },
  clue: { flex: 1, minWidth: 0 },
});
