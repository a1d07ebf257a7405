import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/src/components/ui/Card";

import { NativeLanguageText } from "../NativeLanguageText";
import { ClozeSentence } from "./ClozeSentence";
import { InteractionLayout, type InteractionProps } from "./InteractionLayout";
import { OptionList } from "./OptionList";

export function GapFill(props: InteractionProps<"gap_fill">): ReactElement {
  const { content, lang, result, onSubmit } = props;
  return (
    <InteractionLayout result={result} onSubmit={onSubmit}>
      <Card style={styles.card}>
        <ClozeSentence cloze={content.cloze} lang={lang} isRevealed={result !== undefined} />
        {content.hint ? (
          <NativeLanguageText variant="caption" color="muted">
            {content.hint}
          </NativeLanguageText>
        ) : null}
      </Card>
      <OptionList {...props} />
    </InteractionLayout>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 24 },
});
