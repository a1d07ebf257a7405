import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { PlaybackController } from "@/src/components/lesson/PlaybackController";
import { usePlaybackState } from "@/src/components/lesson/usePlaybackState";
import { Button } from "@/src/components/ui/Button";
import { IconButton } from "@/src/components/ui/IconButton";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";

import { SpeedButton } from "./SpeedButton";

type StudyControlsProps = {
  itemId: string;
  controller: PlaybackController;
  translatedIndex: number | null;
  /** Receives the index of the cue to translate, or null to hide the translation. */
  onTranslate: (index: number | null) => void;
};

export function StudyControls({
  itemId,
  controller,
  translatedIndex,
  onTranslate,
}: StudyControlsProps): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const hasPlayer = usePlaybackState(controller, (state) => state.hasPlayer);
  const isTranslated = usePlaybackState(controller, (state) => state.cueIndex === translatedIndex);

  return (
    <View style={styles.controls}>
      <IconButton
        icon="redo"
        label="Replay line"
        isTinted
        disabled={!hasPlayer}
        onPress={() => controller.replayCue()}
      />
      <IconButton
        icon="language"
        label={isTranslated ? "Hide translation" : "Translate line"}
        isTinted
        onPress={() => onTranslate(isTranslated ? null : controller.getState().cueIndex)}
      />
      <SpeedButton controller={controller} disabled={!hasPlayer} />
      <Button
        label="Make exercises"
        isCompact
        disabled={!isOnline}
        onPress={() => navigation.navigate("NewExerciseSet", { itemId })}
        style={styles.exercisesButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 1, flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 8 },
  exercisesButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4 },
});
