import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { NativeLanguageText } from "../NativeLanguageText";

export function Question({ text }: { text: string }): ReactElement {
  return (
    <NativeLanguageText variant="heading" style={styles.question}>
      {text}
    </NativeLanguageText>
  );
}

const styles = StyleSheet.create({
  question: { marginVertical: 4 },
});
