import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { LanguageCode } from "@/core/languages";
import { Text } from "@/src/components/ui/Text";
import { Touchable, type TouchableProps } from "@/src/components/ui/Touchable";
import { CARD_SHADOW, MIN_TOUCH_SIZE } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";

import { OPTION_APPEARANCES, type OptionState } from "./optionAppearances";

type TileContent = { text: string; lang: LanguageCode };
type TileProps = TileContent &
  Pick<TouchableProps, "disabled" | "onPress"> & { state: OptionState };

export function Tile({ text, lang, state, ...props }: TileProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = OPTION_APPEARANCES[state];
  return (
    <Touchable
      {...props}
      style={[styles.tile, styles.raised, { backgroundColor: colors[background] }]}
    >
      <Text variant="reading" color={foreground} lang={lang} isCentered>
        {text}
      </Text>
    </Touchable>
  );
}

/** Takes the space of a placed tile, so that the remaining tiles stay where they are. */
export function TilePlaceholder({ text, lang }: TileContent): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.line }]}>
      <Text variant="reading" lang={lang} style={styles.invisible}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: 12,
  },
  raised: { boxShadow: CARD_SHADOW },
  invisible: { opacity: 0 },
});
