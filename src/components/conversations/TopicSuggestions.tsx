import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SUGGESTED_TOPICS } from "@/core/chat/topics";
import type { LibraryItem } from "@/core/records/types";
import { Chip } from "@/src/components/ui/Chip";

type TopicSuggestionsProps = {
  /** A library item to offer by its title. */
  item: LibraryItem | undefined;
  selectedTopic: string;
  onSelect: (topic: string) => void;
};

export function TopicSuggestions({
  item,
  selectedTopic,
  onSelect,
}: TopicSuggestionsProps): ReactElement {
  const itemTopics = item ? [{ label: item.title, icon: "book-open" }] : [];
  return (
    <View role="group" aria-label="Suggested topics" style={styles.chips}>
      {[...SUGGESTED_TOPICS, ...itemTopics].map(({ label, icon }) => (
        <Chip
          key={icon}
          role="checkbox"
          label={label}
          lang={label === item?.title ? item.lang : undefined}
          icon={icon}
          isSelected={label === selectedTopic}
          onPress={() => onSelect(label === selectedTopic ? "" : label)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
