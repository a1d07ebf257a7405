import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { LibraryItem } from "@/core/records/types";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { useTheme } from "@/src/theme/ThemeProvider";

import { ITEM_KIND_ICONS } from "./itemKindIcons";

// Usually an article, which would give most covers the same letter.
const LEADING_SHORT_WORD = /^[a-z]{1,3} (?=\p{L})/iu;
const FIRST_LETTER = /[\p{L}\p{N}]\p{M}*/u;

export function ItemCover({ item }: { item: LibraryItem }): ReactElement {
  const { colors } = useTheme();
  const initial = item.title
    .replace(LEADING_SHORT_WORD, "")
    .match(FIRST_LETTER)?.[0]
    .toLocaleUpperCase(item.lang);
  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: colors.tint }]}>
      <Text variant="term" color="ink" lang={item.lang} allowFontScaling={false}>
        {initial}
      </Text>
      <Icon name={ITEM_KIND_ICONS[item.kind]} size={13} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    width: 68,
    minHeight: 84,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: 10,
  },
});
