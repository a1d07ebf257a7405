import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { READER_COLORS } from "@/core/palette";
import { READER_THEMES, type ReaderTheme } from "@/core/records/library";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { CARD_RADIUS } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";

const THEME_LABELS: Record<ReaderTheme, string> = {
  light: "Light",
  dark: "Dark",
  sepia: "Sepia",
  cream: "Cream",
};

type ThemePickerProps = { selectedTheme: ReaderTheme; onSelect: (theme: ReaderTheme) => void };

export function ThemePicker({ selectedTheme, onSelect }: ThemePickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.group}>
      {READER_THEMES.map((theme) => {
        const isSelected = theme === selectedTheme;
        const { canvas, line, text } = READER_COLORS[theme];
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-label={THEME_LABELS[theme]}
            aria-checked={isSelected}
            onPress={() => onSelect(theme)}
            style={styles.option}
          >
            <View style={[styles.ring, isSelected && { borderColor: colors.graphic }]}>
              <View style={[styles.swatch, { backgroundColor: canvas, borderColor: line }]}>
                <Text variant="reading" style={{ color: text }}>
                  Aa
                </Text>
              </View>
            </View>
            <Text variant="caption" color={isSelected ? "text" : "muted"} isCentered>
              {THEME_LABELS[theme]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", gap: 2, paddingHorizontal: 12, paddingBottom: 8 },
  option: { flex: 1, gap: 2 },
  ring: { padding: 2, borderWidth: 2, borderColor: "transparent", borderRadius: CARD_RADIUS + 4 },
  swatch: {
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: CARD_RADIUS,
  },
});
