import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { isRightToLeft, type LanguageCode } from "@/core/languages";
import { Button } from "@/src/components/ui/Button";
import { useTheme } from "@/src/theme/ThemeProvider";

const CHARACTER_WIDTH = 6;

type HiddenCueTextProps = {
  characterCount: number;
  lang: LanguageCode;
  /** Present for the current cue, which is the only one that can be revealed. */
  onReveal?: () => void;
};

/** Replaces a cue's text during listening practice. */
export function HiddenCueText({
  characterCount,
  lang,
  onReveal,
}: HiddenCueTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.line, isRightToLeft(lang) && styles.rightAligned]}>
      {onReveal ? (
        <Button
          variant="text"
          icon="eye"
          label="Show this line"
          onPress={onReveal}
          style={styles.button}
        />
      ) : (
        <View
          style={[
            styles.bar,
            { width: characterCount * CHARACTER_WIDTH, backgroundColor: colors.line },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 25, justifyContent: "center", alignItems: "flex-start" },
  rightAligned: { alignItems: "flex-end" },
  bar: { maxWidth: "100%", height: 12, borderRadius: 6 },
  // The touch target extends into the row's padding, so that the row keeps its height.
  button: { marginVertical: -10 },
});
