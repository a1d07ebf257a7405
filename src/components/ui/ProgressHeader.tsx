import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SCREEN_MARGIN } from "@/src/theme/metrics";

import { HeaderBar } from "./HeaderBar";
import { ProgressBar } from "./ProgressBar";
import { Text } from "./Text";

type ProgressHeaderProps = PropsWithChildren<{
  /** 1-based. */
  stepNumber: number;
  stepCount: number;
  isOnFill?: boolean;
}>;

/** The header of a flow of steps. `children` is the leading Back or Close button. */
export function ProgressHeader({
  stepNumber,
  stepCount,
  isOnFill,
  children,
}: ProgressHeaderProps): ReactElement {
  return (
    <HeaderBar style={styles.bar}>
      {children}
      <ProgressBar
        progress={stepNumber / stepCount}
        label="Progress"
        isOnFill={isOnFill}
        isAnimated
        style={styles.progress}
      />
      <Text
        variant="label"
        color={isOnFill ? "onFill" : "text"}
      >{`${stepNumber} / ${stepCount}`}</Text>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingRight: SCREEN_MARGIN },
  progress: { flex: 1, marginRight: 12 },
});
