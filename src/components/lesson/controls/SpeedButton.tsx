import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { PlaybackController } from "@/src/components/lesson/PlaybackController";
import { usePlaybackState } from "@/src/components/lesson/usePlaybackState";
import { Button } from "@/src/components/ui/Button";
import { RadioRow } from "@/src/components/ui/RadioRow";
import { Sheet } from "@/src/components/ui/Sheet";
import { MIN_TOUCH_SIZE } from "@/src/theme/metrics";

const PLAYBACK_RATES = [0.5, 0.75, 1, 1.25, 1.5];

type SpeedButtonProps = { controller: PlaybackController; disabled: boolean };

export function SpeedButton({ controller, disabled }: SpeedButtonProps): ReactElement {
  const currentRate = usePlaybackState(controller, (state) => state.rate);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const selectRate = (rate: number): void => {
    controller.setRate(rate);
    setIsSheetOpen(false);
  };

  return (
    <>
      <Button
        variant="secondary"
        label={`${currentRate}×`}
        aria-label={`Speed: ${currentRate}×`}
        isCompact
        disabled={disabled}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      {isSheetOpen && (
        <Sheet title="Speed" hasRows onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label="Speed">
            {PLAYBACK_RATES.map((rate) => (
              <RadioRow
                key={rate}
                title={rate === 1 ? "Normal" : `${rate}×`}
                isSelected={rate === currentRate}
                onPress={() => selectRate(rate)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 6 },
});
