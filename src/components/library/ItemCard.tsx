import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LANGUAGES } from "@/core/languages";
import { ITEM_KIND_LABELS } from "@/core/library/items";
import type { LibraryItem } from "@/core/records/types";
import { TouchableCard } from "@/src/components/ui/Card";
import { IconButton } from "@/src/components/ui/IconButton";
import { Text } from "@/src/components/ui/Text";
import { openLibraryItem } from "@/src/navigation/openLibraryItem";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

import { ItemCover } from "./ItemCover";
import { ItemStatus } from "./ItemStatus";

type ItemCardProps = { item: LibraryItem; onOpenMenu: (item: LibraryItem) => void };

export function ItemCard({ item, onOpenMenu }: ItemCardProps): ReactElement {
  const navigation = useAppNavigation();
  const openMenu = (): void => onOpenMenu(item);

  return (
    <ThemeProvider lang={item.lang}>
      <View>
        <TouchableCard
          onPress={item.status === "failed" ? openMenu : () => openLibraryItem(navigation, item)}
          onLongPress={openMenu}
          style={styles.card}
        >
          <ItemCover item={item} />
          <View style={styles.details}>
            <Text variant="heading" lang={item.lang} numberOfLines={2} style={styles.title}>
              {item.title}
            </Text>
            <Text variant="caption" color="muted">
              {`${ITEM_KIND_LABELS[item.kind]} · ${LANGUAGES[item.lang].name}`}
            </Text>
            <ItemStatus item={item} />
          </View>
        </TouchableCard>
        <IconButton
          icon="ellipsis-h"
          label="Rename or delete"
          accessibilityHint={item.title}
          color="muted"
          onPress={openMenu}
          style={styles.menuButton}
        />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 14, padding: 12 },
  details: { flex: 1, justifyContent: "center" },
  title: { marginRight: 32, textAlign: "left" },
  menuButton: { position: "absolute", top: 8, right: 2 },
});
