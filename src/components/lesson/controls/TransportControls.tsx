import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { LanguageCode } from "@/core/languages";
import type { PlaybackController } from "@/src/components/lesson/PlaybackController";
import { usePlaybackState } from "@/src/components/lesson/usePlaybackState";
import type { IconName } from "@/src/components/ui/Icon";
import { IconButton } from "@/src/components/ui/IconButton";
import { useKeyboardShortcuts } from "@/src/hooks/useKeyboardShortcuts";
import { useSpeech } from "@/src/hooks/useSpeech";
import { BUTTON_HEIGHT } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";

import { ModeToggle } from "./ModeToggle";

type TransportControlsProps = {
  lang: LanguageCode;
  controller: PlaybackController;
  isTextHidden: boolean;
  onToggleText: () => void;
};

type PlayAction = { icon: IconName; label: string; onPress: () => void };

/** Plays or pauses the video. Without a player, it speaks the current cue instead. */
function usePlayAction(controller: PlaybackController, lang: LanguageCode): PlayAction {
  const hasPlayer = usePlaybackState(controller, (state) => state.hasPlayer);
  const isPlaying = usePlaybackState(controller, (state) => state.isPlaying);
  const { isSpeaking, speak, stop } = useSpeech(lang);

  if (isSpeaking) return { icon: "stop", label: "Stop", onPress: stop };
  if (isPlaying) return { icon: "pause", label: "Pause", onPress: () => controller.pause() };
  if (hasPlayer) return { icon: "play", label: "Play", onPress: () => controller.play() };
  return {
    icon: "volume-up",
    label: "Speak line",
    onPress: () => speak(controller.cues[controller.getState().cueIndex].text),
  };
}

export function TransportControls({
  lang,
  controller,
  isTextHidden,
  onToggleText,
}: TransportControlsProps): ReactElement {
  const { colors } = useTheme();
  const playAction = usePlayAction(controller, lang);
  const hasPlayer = usePlaybackState(controller, (state) => state.hasPlayer);
  const shouldPauseAfterCue = usePlaybackState(controller, (state) => state.shouldPauseAfterCue);
  const isFirstCue = usePlaybackState(controller, (state) => state.cueIndex === 0);
  const isLastCue = usePlaybackState(
    controller,
    (state) => state.cueIndex === controller.cues.length - 1,
  );

  useKeyboardShortcuts({
    " ": playAction.onPress,
    ArrowLeft: () => controller.seekByCues(-1),
    ArrowRight: () => controller.seekByCues(1),
    r: () => controller.replayCue(),
  });

  return (
    <View style={styles.controls}>
      <ModeToggle icon="eye-slash" label="Hide text" isOn={isTextHidden} onPress={onToggleText} />
      <IconButton
        icon="step-backward"
        label="Previous line"
        color="text"
        disabled={isFirstCue}
        onPress={() => controller.seekByCues(-1)}
      />
      <IconButton
        {...playAction}
        color="card"
        style={[styles.playButton, { backgroundColor: colors.text }]}
      />
      <IconButton
        icon="step-forward"
        label="Next line"
        color="text"
        disabled={isLastCue}
        onPress={() => controller.seekByCues(1)}
      />
      <ModeToggle
        icon="pause-circle"
        label="Auto-pause"
        aria-label="Auto-pause after each line"
        isOn={shouldPauseAfterCue}
        disabled={!hasPlayer}
        onPress={() => controller.setShouldPauseAfterCue(!shouldPauseAfterCue)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  playButton: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT, borderRadius: BUTTON_HEIGHT / 2 },
});
