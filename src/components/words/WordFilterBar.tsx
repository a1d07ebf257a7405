import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Word } from "@/core/records/types";
import { BOXES } from "@/core/scheduling/leitner";
import type { WordFilter } from "@/core/words/wordSearch";
import { Chip } from "@/src/components/ui/Chip";
import { SCREEN_MARGIN } from "@/src/theme/metrics";

import { LanguageFilterChip } from "./LanguageFilterChip";

type WordFilterBarProps = {
  words: readonly Word[];
  filter: WordFilter;
  onChange: (filter: WordFilter) => void;
};

export function WordFilterBar({ words, filter, onChange }: WordFilterBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View role="radiogroup" aria-label="Box" style={styles.boxes}>
        {[null, ...BOXES].map((box) => (
          <Chip
            key={String(box)}
            role="radio"
            label={String(box ?? "All")}
            aria-label={box ? `Box ${box}` : "All boxes"}
            isSelected={filter.box === box}
            onPress={() => onChange({ ...filter, box })}
          />
        ))}
      </View>
      <View style={styles.group}>
        <LanguageFilterChip
          words={words}
          value={filter.lang}
          onChange={(lang) => onChange({ ...filter, lang })}
        />
        <Chip
          role="checkbox"
          icon="star"
          label="Starred"
          isSelected={filter.isStarredOnly}
          onPress={() => onChange({ ...filter, isStarredOnly: !filter.isStarredOnly })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 6,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  boxes: { flexGrow: 1, flexDirection: "row", justifyContent: "space-between", gap: 2 },
  group: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
});
