import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { isRightToLeft, type LanguageCode } from "@/core/languages";
import type { TranscriptCue } from "@/core/records/types";
import { formatDuration } from "@/core/text/format";
import type { PlaybackController } from "@/src/components/lesson/PlaybackController";
import { usePlaybackState } from "@/src/components/lesson/usePlaybackState";
import { TappableText } from "@/src/components/text/TappableText";
import type { WordSelection } from "@/src/components/text/WordSelection";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { CARD_RADIUS, MIN_TOUCH_SIZE } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";
import { FONTS } from "@/src/theme/typography";

import { CueTranslation } from "./CueTranslation";
import { HiddenCueText } from "./HiddenCueText";

export type CueRowProps = {
  cue: TranscriptCue;
  index: number;
  lang: LanguageCode;
  controller: PlaybackController;
  selection: WordSelection;
  isHidden: boolean;
  isTranslated: boolean;
  onReveal: (index: number) => void;
};

export function CueRow({
  cue,
  index,
  lang,
  controller,
  selection,
  isHidden,
  isTranslated,
  onReveal,
}: CueRowProps): ReactElement {
  const { colors } = useTheme();
  const isCurrent = usePlaybackState(controller, (state) => state.cueIndex === index);
  const timestamp = formatDuration(cue.start_ms);
  const passage = {
    id: cue.id,
    text: cue.text,
    lang,
    encodedTokens: cue.tokens,
    source: { source_item_id: cue.item_id, source_position: cue.start_ms },
  };

  const seekToCue = (): void => {
    selection.clear();
    controller.seekToCue(index);
  };
  const pauseAtCue = (): void => {
    controller.pause();
    if (controller.getState().cueIndex !== index) controller.seekToCue(index);
  };

  return (
    // The row holds controls, so keyboards and screen readers seek with its timestamp instead.
    <Pressable
      accessible={false}
      tabIndex={-1}
      testID={isCurrent ? "current-cue" : undefined}
      onPress={seekToCue}
      style={({ pressed }) => [
        styles.row,
        isRightToLeft(lang) && styles.reversedRow,
        (isCurrent || pressed) && { backgroundColor: colors.tint },
      ]}
    >
      <Touchable
        aria-label={isCurrent ? `Go to ${timestamp}, current line` : `Go to ${timestamp}`}
        onPress={seekToCue}
        style={styles.timestamp}
      >
        <Text variant="caption" color={isCurrent ? "ink" : "muted"} style={styles.digits}>
          {timestamp}
        </Text>
      </Touchable>
      <View style={styles.content}>
        {isHidden ? (
          <HiddenCueText
            characterCount={cue.text.length}
            lang={lang}
            onReveal={isCurrent ? () => onReveal(index) : undefined}
          />
        ) : (
          <TappableText
            passage={passage}
            selection={selection}
            onSelect={pauseAtCue}
            style={[styles.text, isCurrent && FONTS.semibold]}
          />
        )}
        {isTranslated && <CueTranslation text={cue.text} lang={lang} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: 8,
    paddingHorizontal: 8,
    borderRadius: CARD_RADIUS,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  reversedRow: { flexDirection: "row-reverse" },
  timestamp: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: "center",
    paddingTop: 15,
    paddingHorizontal: 4,
  },
  digits: { fontVariant: ["tabular-nums"] },
  content: { flex: 1, paddingVertical: 12 },
  text: { fontSize: 17, lineHeight: 25 },
});
