import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_AUDIO_DURATION_MS } from "@/core/contracts/tutor";
import { formatDuration } from "@/core/text/format";
import { Button } from "@/src/components/ui/Button";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { useTheme } from "@/src/theme/ThemeProvider";

import type { VoiceInput } from "./useVoiceInput";

const COUNTDOWN_SECONDS = 10;
const BAR_COUNT = 12;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 28;

function LevelMeter({ levels }: { levels: number[] }): ReactElement {
  const { colors } = useTheme();
  const barLevels = Array.from({ length: BAR_COUNT }, (_, index) => levels.at(-1 - index) ?? 0);
  return (
    <View
      role="progressbar"
      aria-label="Microphone level"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.ceil(Math.max(...barLevels) * 100)}
      style={styles.meter}
    >
      {barLevels.map((level, index) => {
        const height = Math.max(level * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT);
        return (
          <View key={index} style={[styles.bar, { height, backgroundColor: colors.graphic }]} />
        );
      })}
    </View>
  );
}

/** Replaces the text input while the microphone is on. */
export function RecordingStatus({ voiceInput }: { voiceInput: VoiceInput }): ReactElement {
  const { colors } = useTheme();
  // The screen's auto-lock would cancel a hands-free recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { durationMs, levels } = voiceInput.measurements;
  const remainingSeconds = Math.ceil((MAX_AUDIO_DURATION_MS - durationMs) / 1000);
  const isEnding = remainingSeconds <= COUNTDOWN_SECONDS;

  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor: colors.bad }]} />
      <Text variant="label" color={isEnding ? "bad" : "text"} role="timer" style={styles.timer}>
        {isEnding ? `${remainingSeconds} s left` : formatDuration(durationMs)}
      </Text>
      <LevelMeter levels={levels} />
      {voiceInput.mode === "held" ? (
        <View style={styles.hint}>
          <Icon name="chevron-left" size={12} color="muted" />
          <Text variant="caption" color="muted" style={styles.hintText}>
            Slide to cancel
          </Text>
        </View>
      ) : (
        <Button
          label="Cancel"
          aria-label="Cancel recording"
          variant="text"
          onPress={voiceInput.cancelRecording}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 6,
  },
  dot: { width: 10, height: 10, borderRadius: 5 },
  timer: { minWidth: 36, fontVariant: ["tabular-nums"] },
  meter: {
    flex: 1,
    height: MAX_BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    overflow: "hidden",
  },
  bar: { width: 3, borderRadius: 2 },
  hint: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  hintText: { flexShrink: 1 },
});
