import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Text, type TextProps } from "@/src/components/ui/Text";

/** The large serif type of the sentence that an item is about. */
export function SentenceText({ style, ...props }: TextProps): ReactElement {
  return <Text variant="reading" {...props} style={[styles.sentence, style]} />;
}

const styles = StyleSheet.create({
  sentence: { fontSize: 22, lineHeight: 36 },
});
