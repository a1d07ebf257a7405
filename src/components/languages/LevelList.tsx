import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { LEVEL_LABELS, LEVELS, type Level } from "@/core/levels";
import { RadioRow } from "@/src/components/ui/RadioRow";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Text } from "@/src/components/ui/Text";

type LevelListProps = { selectedLevel: Level; onSelect: (level: Level) => void };

export function LevelList({ selectedLevel, onSelect }: LevelListProps): ReactElement {
  return (
    <RowGroup role="radiogroup" aria-label="Level" isOutlined>
      {LEVELS.map((level) => (
        <RadioRow
          key={level}
          title={LEVEL_LABELS[level].title}
          subtitle={LEVEL_LABELS[level].description}
          leading={
            <Text variant="heading" color="ink" style={styles.code}>
              {level}
            </Text>
          }
          isSelected={level === selectedLevel}
          onPress={() => onSelect(level)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  code: { minWidth: 32 },
});
