import type { ReactElement, Ref } from "react";
import { StyleSheet, View } from "react-native";

import type { Meaning } from "@/core/contracts/dictionary";
import type { Word } from "@/core/records/types";
import { termKey } from "@/core/text/termKey";
import { Text } from "@/src/components/ui/Text";

const LONG_TERM_LENGTH = 14;

type TermHeadingProps = { word: Pick<Word, "term" | "lang"> & Partial<Meaning>; ref?: Ref<View> };

/** A term above its reading, base form and grammar note. It takes the free width of a row. */
export function TermHeading({ word, ref }: TermHeadingProps): ReactElement {
  const { term, lang, reading, base_form, grammar_note } = word;
  const isInflected = base_form && termKey(base_form, lang) !== termKey(term, lang);
  const details = [reading, isInflected && base_form, grammar_note].filter(Boolean).join(" · ");

  return (
    <View ref={ref} accessible tabIndex={-1} style={styles.heading}>
      <Text
        variant="term"
        role="heading"
        lang={lang}
        style={[styles.line, term.length > LONG_TERM_LENGTH && styles.longTerm]}
      >
        {term}
      </Text>
      {details ? (
        <Text variant="caption" color="muted" style={styles.line}>
          {details}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, alignItems: "flex-start", alignSelf: "center" },
  line: { maxWidth: "100%" },
  longTerm: { fontSize: 20, lineHeight: 28 },
});
