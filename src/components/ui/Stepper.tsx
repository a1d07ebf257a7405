import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

type StepperProps = {
  /** Completes "Decrease …" and "Increase …" for screen readers. */
  name: string;
  value: number;
  valueLabel: string;
  min: number;
  max: number;
  step: number;
  onValueChange: (value: number) => void;
};

export function Stepper({
  name,
  value,
  valueLabel,
  min,
  max,
  step,
  onValueChange,
}: StepperProps): ReactElement {
  const [hasChanged, setHasChanged] = useState(false);
  useAnnouncement(hasChanged ? valueLabel : null);

  const changeValue = (newValue: number): void => {
    setHasChanged(true);
    onValueChange(newValue);
  };

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={`Decrease ${name}`}
        isTinted
        disabled={value <= min}
        onPress={() => changeValue(Math.max(min, value - step))}
      />
      <Text variant="label" isCentered aria-live="polite" style={styles.value}>
        {valueLabel}
      </Text>
      <IconButton
        icon="plus"
        label={`Increase ${name}`}
        isTinted
        disabled={value >= max}
        onPress={() => changeValue(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  value: { minWidth: 68 },
});
