import type { PropsWithChildren, ReactElement, Ref } from "react";
import { StyleSheet, View } from "react-native";

import type { Meaning } from "@/core/contracts/dictionary";
import type { Word } from "@/core/records/types";
import { termKey } from "@/core/text/termKey";
import { SpeakButton } from "@/src/components/ui/SpeakButton";
import { Text } from "@/src/components/ui/Text";

const LONG_TERM_LENGTH = 12;
/** On a small phone, such a word would break in the middle beside the buttons. */
const VERY_LONG_WORD = /\S{16}/;

type TermHeadingProps = PropsWithChildren<{
  word: Pick<Word, "term" | "lang"> & Partial<Meaning>;
  ref?: Ref<View>;
}>;

/** A term with its reading, base form and grammar note. `children` follow the Listen button. */
export function TermHeading({ word, ref, children }: TermHeadingProps): ReactElement {
  const { term, lang, reading, base_form, grammar_note } = word;
  const isInflected = base_form && termKey(base_form, lang) !== termKey(term, lang);
  const details = [reading, isInflected && base_form, grammar_note].filter(Boolean).join(" · ");

  return (
    <View style={styles.row}>
      <View
        ref={ref}
        accessible
        tabIndex={-1}
        style={[styles.texts, VERY_LONG_WORD.test(term) && styles.fullWidth]}
      >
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
      <SpeakButton text={term} lang={lang} isTinted />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", gap: 8 },
  texts: { flexGrow: 1, flexBasis: 0, alignItems: "flex-start", alignSelf: "center" },
  fullWidth: { flexBasis: "100%" },
  line: { maxWidth: "100%" },
  longTerm: { fontSize: 19, lineHeight: 26 },
});
