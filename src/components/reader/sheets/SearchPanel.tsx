import { FlashList } from "@shopify/flash-list";
import { useDeferredValue, useMemo, type ReactElement } from "react";
import { StyleSheet, Text as NativeText, View } from "react-native";

import type { LanguageCode } from "@/core/languages";
import {
  buildSearchIndex,
  findMatches,
  locateMatch,
  type PageRange,
  type SearchMatch,
} from "@/core/reader/search";
import { createMatchSnippet } from "@/core/reader/snippets";
import type { TextPage } from "@/core/records/types";
import { formatCount } from "@/core/text/format";
import { Button } from "@/src/components/ui/Button";
import { RecycledCell } from "@/src/components/ui/listCells";
import { SheetPanel } from "@/src/components/ui/SheetPanel";
import { Text } from "@/src/components/ui/Text";
import { TextField } from "@/src/components/ui/TextField";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";
import { SCREEN_MARGIN } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";
import { FONTS } from "@/src/theme/typography";

import { SnippetRow } from "./SnippetRow";

const MAX_QUERY_LENGTH = 200;

type SearchPanelProps = {
  lang: LanguageCode;
  pages: readonly TextPage[];
  query: string;
  onChangeQuery: (query: string) => void;
  onSelect: (result: PageRange) => void;
  onClose: () => void;
};

function formatSummary(query: string, matchCount: number): string {
  if (!query.trim()) return "Type a word or a phrase. Capitals and accents don't matter.";
  if (matchCount === 0) return "No matches. Try a shorter part of the word.";
  return formatCount(matchCount, "match", "matches");
}

export function SearchPanel({
  lang,
  pages,
  query,
  onChangeQuery,
  onSelect,
  onClose,
}: SearchPanelProps): ReactElement {
  const searchedQuery = useDeferredValue(query);
  // Without this, the compiler groups the index with the matches and rebuilds it for each query.
  const index = useMemo(() => buildSearchIndex(pages), [pages]);
  const matches = findMatches(index, searchedQuery);
  const summary = formatSummary(searchedQuery, matches.length);
  useAnnouncement(summary);

  return (
    <SheetPanel style={styles.fill}>
      <View style={styles.fieldRow}>
        <View style={styles.fill}>
          <TextField
            label="Search this document"
            placeholder="Search"
            isLabelHidden
            icon="search"
            lang={lang}
            value={query}
            maxLength={MAX_QUERY_LENGTH}
            autoFocus
            selectTextOnFocus
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            onChangeText={onChangeQuery}
          />
        </View>
        <Button label="Cancel" variant="text" onPress={onClose} />
      </View>
      <Text variant="caption" color="muted" aria-live="polite" style={styles.summary}>
        {summary}
      </Text>
      <FlashList
        key={searchedQuery}
        data={matches}
        CellRendererComponent={RecycledCell}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.results}
        renderItem={({ item }) => <MatchRow match={item} lang={lang} onSelect={onSelect} />}
      />
    </SheetPanel>
  );
}

type MatchRowProps = {
  match: SearchMatch;
  lang: LanguageCode;
  onSelect: (result: PageRange) => void;
};

function MatchRow({ match, lang, onSelect }: MatchRowProps): ReactElement {
  const { colors } = useTheme();
  const result = locateMatch(match);
  const snippet = createMatchSnippet(match.page.text, result.range);
  return (
    <SnippetRow pageNumber={result.pageNumber} lang={lang} onPress={() => onSelect(result)}>
      {snippet.before}
      <NativeText style={[FONTS.serifSemibold, { backgroundColor: colors.mark }]}>
        {snippet.match}
      </NativeText>
      {snippet.after}
    </SnippetRow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fieldRow: { flexDirection: "row", gap: 16, paddingHorizontal: SCREEN_MARGIN },
  summary: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: 4 },
  results: { paddingHorizontal: 4 },
});
