import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { LANGUAGES, type LanguageCode } from "@/core/languages";
import type { Word } from "@/core/records/types";
import { formatCount } from "@/core/text/format";
import { Chip } from "@/src/components/ui/Chip";
import { RadioRow } from "@/src/components/ui/RadioRow";
import { Sheet } from "@/src/components/ui/Sheet";

type LanguageFilterChipProps = {
  words: readonly Word[];
  value: LanguageCode | null;
  onChange: (lang: LanguageCode | null) => void;
};

function getLabel(lang: LanguageCode | null): string {
  return lang ? LANGUAGES[lang].name : "All languages";
}

function countWordsByLanguage(words: readonly Word[]): [LanguageCode | null, number][] {
  const counts = new Map<LanguageCode | null, number>([[null, words.length]]);
  for (const { lang } of words) counts.set(lang, (counts.get(lang) ?? 0) + 1);
  return [...counts].sort(([, firstCount], [, secondCount]) => secondCount - firstCount);
}

/** Offers only the languages that have words. */
export function LanguageFilterChip({
  words,
  value,
  onChange,
}: LanguageFilterChipProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Chip
        label={getLabel(value)}
        aria-label={`Language: ${getLabel(value)}`}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Show words in" hasRows onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label="Language">
            {countWordsByLanguage(words).map(([lang, wordCount]) => (
              <RadioRow
                key={getLabel(lang)}
                title={getLabel(lang)}
                subtitle={formatCount(wordCount, "word")}
                isSelected={lang === value}
                onPress={() => {
                  onChange(lang);
                  setIsSheetOpen(false);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
