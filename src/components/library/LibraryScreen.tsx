import { useState, type ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { ITEM_KIND_LABELS, sortItemsByRecency } from "@/core/library/items";
import { ITEM_KINDS, type ItemKind } from "@/core/records/library";
import type { LibraryItem } from "@/core/records/types";
import { Button } from "@/src/components/ui/Button";
import { Chip } from "@/src/components/ui/Chip";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { OfflineBanner } from "@/src/components/ui/OfflineBanner";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { TabHeader } from "@/src/components/ui/TabHeader";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useRecords } from "@/src/hooks/useRecords";
import { useSyncPolling } from "@/src/hooks/useSyncPolling";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { SCREEN_MARGIN } from "@/src/theme/metrics";

import { ItemCard } from "./ItemCard";
import { ITEM_KIND_ICONS } from "./itemKindIcons";
import { ItemMenu } from "./ItemMenu";

/** Short, so that a video added by the browser extension appears while the learner looks. */
const POLL_INTERVAL_MS = 5000;

type EmptyContent = { title: string; message: string; buttonLabel: string };

const EMPTY_STATES: Record<ItemKind | "all", EmptyContent> = {
  all: {
    title: "Your library is empty",
    message: "Bring a video link, a PDF or any text, and tap the words you want to learn.",
    buttonLabel: "Bring something to study",
  },
  video: {
    title: "No videos yet",
    message: "Paste a YouTube or PeerTube link, and study it line by line.",
    buttonLabel: "Add a video",
  },
  pdf: {
    title: "No PDFs yet",
    message: "Pick a book or an article, and read it page by page.",
    buttonLabel: "Add a PDF",
  },
  text: {
    title: "No texts yet",
    message: "Paste a story, an article or a song.",
    buttonLabel: "Add a text",
  },
};

export function LibraryScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const allItems = useRecords("libraryItems");
  const [selectedKind, setSelectedKind] = useState<ItemKind>();
  const [menuItem, setMenuItem] = useState<LibraryItem>();
  useSyncPolling(POLL_INTERVAL_MS);

  const items = sortItemsByRecency(allItems).filter(
    ({ kind }) => !selectedKind || kind === selectedKind,
  );
  const { buttonLabel, ...emptyTexts } = EMPTY_STATES[selectedKind ?? "all"];
  const openImport = (): void =>
    navigation.navigate("Import", selectedKind && { kind: selectedKind });

  return (
    <Screen>
      <TabHeader title="Library">
        <Button label="Import" icon="plus" isCompact disabled={!isOnline} onPress={openImport} />
      </TabHeader>
      <View style={styles.controls}>
        <View role="tablist" style={styles.tabs}>
          <Chip
            role="tab"
            label="All"
            isSelected={!selectedKind}
            onPress={() => setSelectedKind(undefined)}
          />
          {ITEM_KINDS.map((kind) => (
            <Chip
              key={kind}
              role="tab"
              label={ITEM_KIND_LABELS[kind]}
              isSelected={kind === selectedKind}
              onPress={() => setSelectedKind(kind)}
            />
          ))}
        </View>
        <OfflineBanner
          message={
            items.length > 0
              ? "Everything here still opens. Importing needs a connection."
              : "Importing needs a connection."
          }
        />
      </View>
      {items.length === 0 ? (
        <ScrollContent>
          <EmptyState
            icon={selectedKind ? ITEM_KIND_ICONS[selectedKind] : "book-open"}
            {...emptyTexts}
          >
            {isOnline && <Button label={buttonLabel} onPress={openImport} />}
          </EmptyState>
        </ScrollContent>
      ) : (
        // Opening an item reorders the list, and recycled rows would lose their focus order.
        <FlatList
          key={selectedKind}
          data={items}
          renderItem={({ item }) => <ItemCard item={item} onOpenMenu={setMenuItem} />}
          contentContainerStyle={styles.list}
        />
      )}
      {menuItem && <ItemMenu item={menuItem} onClose={() => setMenuItem(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10 },
  tabs: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
  list: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
