import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { LANGUAGE_CODES, LANGUAGES, type LanguageCode } from "@/core/languages";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { CARD_RADIUS, MAX_CONTENT_WIDTH } from "@/src/theme/metrics";
import { ThemeProvider, useTheme } from "@/src/theme/ThemeProvider";

type LanguageGridProps = {
  selectedLang: LanguageCode | undefined;
  onSelect: (lang: LanguageCode) => void;
};

export function LanguageGrid({ selectedLang, onSelect }: LanguageGridProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Language" style={styles.grid}>
      {LANGUAGE_CODES.map((lang) => (
        <ThemeProvider key={lang} lang={lang}>
          <LanguageTile
            lang={lang}
            isSelected={lang === selectedLang}
            onPress={() => onSelect(lang)}
          />
        </ThemeProvider>
      ))}
    </View>
  );
}

type LanguageTileProps = { lang: LanguageCode; isSelected: boolean; onPress: () => void };

function LanguageTile({ lang, isSelected, onPress }: LanguageTileProps): ReactElement {
  const { colors } = useTheme();
  const isWide = useWindowDimensions().width >= MAX_CONTENT_WIDTH;
  const { name, greeting } = LANGUAGES[lang];
  return (
    <View style={[styles.cell, isWide && styles.wideCell]}>
      <Touchable
        role="radio"
        aria-label={name}
        aria-checked={isSelected}
        onPress={onPress}
        style={[
          styles.tile,
          { backgroundColor: colors.tint, borderColor: isSelected ? colors.graphic : colors.tint },
        ]}
      >
        <Text
          variant="term"
          color="ink"
          lang={lang}
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.greeting}
        >
          {greeting}
        </Text>
        <Text variant="heading" isCentered>
          {name}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -6 },
  cell: { width: "50%", padding: 6 },
  wideCell: { width: "33.33%" },
  tile: {
    flexGrow: 1,
    minHeight: 108,
    justifyContent: "center",
    gap: 4,
    borderWidth: 3,
    borderRadius: CARD_RADIUS,
  },
  greeting: { fontSize: 23 },
});
