import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import type { LanguageCode } from "@/core/languages";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";

type SnippetRowProps = PropsWithChildren<{
  pageNumber: number;
  lang: LanguageCode;
  note?: string | null;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}>;

/** A bookmark or a search result. `children` are the snippet of the page's text. */
export function SnippetRow({
  pageNumber,
  lang,
  note,
  style,
  onPress,
  children,
}: SnippetRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={[styles.row, style]}>
      <Text variant="captionStrong" color="ink">
        Page {pageNumber}
      </Text>
      {note ? <Text variant="label">{note}</Text> : null}
      <Text variant="reading" lang={lang} numberOfLines={2} style={styles.snippet}>
        {children}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: 16, paddingVertical: 12 },
  snippet: { fontSize: 15, lineHeight: 24 },
});
