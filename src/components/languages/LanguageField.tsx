import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LANGUAGES, type LanguageCode } from "@/core/languages";
import { Icon } from "@/src/components/ui/Icon";
import { ListRow } from "@/src/components/ui/ListRow";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Text } from "@/src/components/ui/Text";
import { useTheme } from "@/src/theme/ThemeProvider";

import { LanguageSheet } from "./LanguageSheet";

type LanguageFieldProps = { value: LanguageCode; onChange: (lang: LanguageCode) => void };

/** The language row of a form, which opens the language grid. */
export function LanguageField({ value, onChange }: LanguageFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { name, greeting, ownName } = LANGUAGES[value];

  return (
    <>
      <RowGroup>
        <ListRow
          aria-label={`Language: ${name}`}
          title={name}
          subtitle={ownName}
          subtitleLang={value}
          leading={
            <View style={[styles.badge, { backgroundColor: colors.tint }]}>
              <Text variant="captionStrong" color="ink" lang={value}>
                {greeting}
              </Text>
            </View>
          }
          trailing={<Icon name="chevron-down" color="muted" />}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <LanguageSheet
          selectedLang={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 44,
    minHeight: 44,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 8,
    borderRadius: 12,
  },
});
