import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { formatCount } from "@/core/text/format";
import { EMPTY_WORD_FILTER, searchWords } from "@/core/words/wordSearch";
import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { IconButton } from "@/src/components/ui/IconButton";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { TabHeader } from "@/src/components/ui/TabHeader";
import { TextField } from "@/src/components/ui/TextField";
import { useRecords } from "@/src/hooks/useRecords";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { SCREEN_MARGIN } from "@/src/theme/metrics";

import { ExportButton } from "./ExportButton";
import { useFilteredWords } from "./useFilteredWords";
import { useSearchWarmUp } from "./useSearchWarmUp";
import { WordFilterBar } from "./WordFilterBar";
import { WordList } from "./WordList";

export function WordsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const words = useRecords("words");
  useSearchWarmUp(words);
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState(EMPTY_WORD_FILTER);

  const filteredWords = useFilteredWords(filter);
  const results = searchWords(filteredWords, query);
  const openAddWord = (): void => navigation.navigate("AddWord");
  const showAllWords = (): void => {
    setQuery("");
    setFilter(EMPTY_WORD_FILTER);
  };

  return (
    <Screen>
      <TabHeader title="Words">
        {words.length > 0 && <ExportButton words={results} />}
        <IconButton icon="plus" label="Add a word" isTinted onPress={openAddWord} />
      </TabHeader>
      {words.length === 0 ? (
        <ScrollContent>
          <EmptyState
            icon="layer-group"
            title="No words yet"
            message="Tap a word while you read or watch, or hold one in a chat, and it's saved here."
          >
            <Button label="Type your first word" onPress={openAddWord} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <>
          <View style={styles.search}>
            <TextField
              label="Search words"
              isLabelHidden
              icon="search"
              placeholder={`Search ${formatCount(filteredWords.length, "word")}`}
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="search"
              value={query}
              onChangeText={setQuery}
              trailing={
                query !== "" && (
                  <IconButton
                    icon="times"
                    label="Clear search"
                    color="muted"
                    onPress={() => setQuery("")}
                  />
                )
              }
            />
          </View>
          <WordFilterBar words={words} filter={filter} onChange={setFilter} />
          <WordList
            words={results}
            searchId={JSON.stringify([query, filter])}
            onShowAll={showAllWords}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
});
