import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { isRightToLeft } from "@/core/languages";
import { sliceRange, type TextRange } from "@/core/text/ranges";
import { getTokensInRange } from "@/core/text/tokens";
import type { Passage } from "@/core/words/selection";
import { Chip } from "@/src/components/ui/Chip";
import { Sheet } from "@/src/components/ui/Sheet";

type WordPickerSheetProps = {
  passage: Passage;
  range?: TextRange;
  onSelectOffset: (offset: number) => void;
  onClose: () => void;
};

/** Lists the words of a text as buttons, for learners who use a keyboard or a screen reader. */
export function WordPickerSheet({
  passage,
  range,
  onSelectOffset,
  onClose,
}: WordPickerSheetProps): ReactElement {
  const { text, lang } = passage;
  const tokens = getTokensInRange(passage, range ?? { start: 0, end: text.length });
  return (
    <Sheet
      title="Choose a word"
      contentStyle={[styles.words, isRightToLeft(lang) && styles.reversed]}
      onClose={onClose}
    >
      {tokens.map((token) => (
        <Chip
          key={token.start}
          label={sliceRange(text, token)}
          lang={lang}
          variant="tinted"
          onPress={() => {
            onClose();
            onSelectOffset(token.start);
          }}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: "row", flexWrap: "wrap", rowGap: 0, columnGap: 8 },
  reversed: { flexDirection: "row-reverse" },
});
