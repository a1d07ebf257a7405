import { useDeferredValue, useEffect, useRef, type ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";

import type { Word } from "@/core/records/types";
import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { RowGroupItem } from "@/src/components/ui/RowGroup";
import { SCREEN_MARGIN } from "@/src/theme/metrics";

import { WordRow } from "./WordRow";

/** The rows that fit above the on-screen keyboard. A keystroke waits for these only. */
const PRIORITY_ROW_COUNT = 5;
/** One frame, so that the priority rows are painted before the list mounts more. */
const ROW_BATCH_DELAY_MS = 16;

type WordListProps = {
  words: Word[];
  /** The list scrolls to its top when this changes. */
  searchId: string;
  onShowAll: () => void;
};

/** Returns `words`, except that the rows after the priority rows change one render later. */
function usePriorityRows(words: Word[]): Word[] {
  const deferredWords = useDeferredValue(words);
  return words
    .slice(0, PRIORITY_ROW_COUNT)
    .concat(deferredWords.slice(PRIORITY_ROW_COUNT, words.length));
}

/** Not a FlashList, whose recycled rows leave the focus order scrambled after a search. */
export function WordList({ words, searchId, onShowAll }: WordListProps): ReactElement {
  const list = useRef<FlatList<Word>>(null);
  const rows = usePriorityRows(words);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchId]);

  return (
    <FlatList
      ref={list}
      testID="word-list"
      data={rows}
      // Rows have no state, so keying by index lets a new search update them instead of remounting.
      keyExtractor={(_word, index) => String(index)}
      renderItem={({ item, index }) => (
        <RowGroupItem index={index} rowCount={words.length}>
          <WordRow word={item} />
        </RowGroupItem>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title="No matching words"
          message="Try another spelling, or fewer filters."
        >
          <Button label="Show all words" variant="secondary" onPress={onShowAll} />
        </EmptyState>
      }
      initialNumToRender={PRIORITY_ROW_COUNT}
      updateCellsBatchingPeriod={ROW_BATCH_DELAY_MS}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
