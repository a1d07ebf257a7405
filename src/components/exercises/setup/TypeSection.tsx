import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LANGUAGES } from "@/core/languages";
import { EXERCISE_TYPES } from "@/core/records/exercise";
import { Button } from "@/src/components/ui/Button";
import { Icon } from "@/src/components/ui/Icon";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { ListRow } from "@/src/components/ui/ListRow";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Text } from "@/src/components/ui/Text";

import { EXERCISE_VIEWS } from "../exerciseViews";
import type { SetOptions } from "./useSetOptions";

export function TypeSection({ options }: { options: SetOptions }): ReactElement {
  const { request, lang, availableTypes, selectTypes, toggleType } = options;
  const areAllSelected = request.types.length === availableTypes.length;

  return (
    <>
      <View style={styles.heading}>
        <Text variant="heading" role="heading" style={styles.title}>
          Exercise types
        </Text>
        <Button
          label={areAllSelected ? "Clear all" : "Select all"}
          variant="text"
          onPress={() => selectTypes(areAllSelected ? [] : [...EXERCISE_TYPES])}
        />
      </View>
      <RowGroup role="group" aria-label="Exercise types">
        {EXERCISE_TYPES.map((type) => {
          const { title, description, icon } = EXERCISE_VIEWS[type];
          const isAvailable = availableTypes.includes(type);
          const isSelected = request.types.includes(type);
          return (
            <ListRow
              key={type}
              role="checkbox"
              aria-checked={isSelected}
              title={title}
              subtitle={
                isAvailable ? description : `You have no starred ${LANGUAGES[lang].name} words yet`
              }
              disabled={!isAvailable}
              leading={<IconBadge icon={icon} />}
              trailing={
                isAvailable && (
                  <Icon
                    name={isSelected ? "check-square" : "square"}
                    size={22}
                    color={isSelected ? "graphic" : "muted"}
                    isOutlined={!isSelected}
                  />
                )
              }
              onPress={() => toggleType(type)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: 12, marginBottom: -8 },
  title: { flex: 1 },
});
