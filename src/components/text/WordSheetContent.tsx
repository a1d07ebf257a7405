import { useEffect, useRef, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { Divider } from "@/src/components/ui/Divider";
import { IconButton } from "@/src/components/ui/IconButton";
import { StarButton } from "@/src/components/words/StarButton";
import { TermHeading } from "@/src/components/words/TermHeading";
import { useRecord } from "@/src/hooks/useRecords";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { SCREEN_MARGIN } from "@/src/theme/metrics";

import { MeaningSection } from "./MeaningSection";
import { SaveStatusRow } from "./SaveStatusRow";
import { SelectionSteps } from "./SelectionSteps";
import { SentenceCard } from "./SentenceCard";
import { useFocusOnMount } from "./useFocusOnMount";
import { useSelectedMeaning } from "./useSelectedMeaning";
import type { SelectedWord, WordSelection } from "./WordSelection";

/** In a shorter window, or with larger text, pinned controls would hide the meaning. */
const MIN_HEIGHT_FOR_PINNED_CONTROLS = 520;

type WordSheetContentProps = { selection: WordSelection; selectedWord: SelectedWord };

export function WordSheetContent({ selection, selectedWord }: WordSheetContentProps): ReactElement {
  const { passage, range, term, reading, example, wordId } = selectedWord;
  const { lang } = passage;
  const navigation = useAppNavigation();
  const scrollView = useRef<ScrollView>(null);
  const heading = useRef<View>(null);
  useFocusOnMount(heading);
  const { height, fontScale } = useWindowDimensions();
  const areControlsPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_CONTROLS;

  const savedWord = useRecord("words", wordId);
  const lookup = useSelectedMeaning(selectedWord, savedWord);
  const meaning = lookup.status === "found" ? lookup.meaning : undefined;
  // The translation stays open for the other words of its sentence, but they start at their heading.
  const [translationRequest, setTranslationRequest] = useState<SelectedWord | null>(null);
  const isSentenceShown = translationRequest?.example === example;
  const shouldScrollToSentence = isSentenceShown && translationRequest.wordId === wordId;
  useEffect(() => {
    if (isSentenceShown && !shouldScrollToSentence) scrollView.current?.scrollTo({ y: 0 });
  }, [isSentenceShown, shouldScrollToSentence, wordId]);

  const openEditor = (): void => {
    selection.keepWord();
    navigation.navigate("EditWord", { wordId });
  };

  const controls = (
    <View style={styles.controls}>
      <SelectionSteps passage={passage} range={range} onResize={(next) => selection.resize(next)} />
      <Divider />
      <SaveStatusRow selection={selection} savedWord={savedWord} />
      <View style={styles.row}>
        <Button
          label={isSentenceShown ? "Hide translation" : "Translate sentence"}
          icon="language"
          variant="secondary"
          isCompact
          onPress={() => setTranslationRequest(isSentenceShown ? null : selectedWord)}
          style={styles.translateButton}
        />
        <IconButton icon="times" label="Close" isTinted onPress={() => selection.clear()} />
      </View>
    </View>
  );

  return (
    <>
      <ScrollView
        ref={scrollView}
        contentContainerStyle={styles.details}
        onContentSizeChange={() => shouldScrollToSentence && scrollView.current?.scrollToEnd()}
      >
        <TermHeading
          ref={heading}
          word={{
            ...meaning,
            term,
            lang,
            reading: savedWord?.reading ?? reading ?? meaning?.reading,
          }}
        >
          {savedWord && <StarButton word={savedWord} />}
        </TermHeading>
        <MeaningSection lookup={lookup} onAddMeaning={savedWord && openEditor} />
        {!areControlsPinned && controls}
        {isSentenceShown && <SentenceCard sentence={example} lang={lang} />}
      </ScrollView>
      {/* Pinned controls do not move while the meaning loads. */}
      {areControlsPinned && <View style={styles.footer}>{controls}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
  controls: { gap: 4 },
  footer: { paddingTop: 4, paddingHorizontal: SCREEN_MARGIN },
  row: { flexDirection: "row", alignItems: "flex-start", gap: 8 },
  translateButton: { flex: 1 },
});
