import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { Keyboard, StyleSheet, useWindowDimensions } from "react-native";

import { SheetPanel } from "@/src/components/ui/SheetPanel";
import { useAndroidBack } from "@/src/hooks/useAndroidBack";
import { useKeyboardShortcuts } from "@/src/hooks/useKeyboardShortcuts";
import { useTheme } from "@/src/theme/ThemeProvider";

import { useSelectedWord } from "./useWordSelection";
import type { SelectedWord, WordSelection } from "./WordSelection";
import { WordSheetContent } from "./WordSheetContent";

const MAX_HEIGHT_FRACTION = 0.6;
/** Fits a short meaning and every control, also on a phone in landscape. */
const MIN_HEIGHT_LIMIT = 310;

type WordSheetProps = {
  selection: WordSelection;
  /** Receives the height that the sheet covers, and 0 when it closes. */
  onHeightChange?: (height: number) => void;
};

/**
 * Covers the bottom of its parent while a word is selected, so it goes last in a `Screen`.
 * It is not modal: the text above it can be scrolled, and another word tapped.
 */
export function WordSheet(props: WordSheetProps): ReactElement | null {
  const selectedWord = useSelectedWord(props.selection);
  return selectedWord && <OpenWordSheet {...props} selectedWord={selectedWord} />;
}

function OpenWordSheet({
  selection,
  selectedWord,
  onHeightChange,
}: WordSheetProps & { selectedWord: SelectedWord }): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const maxHeight = Math.max(height * MAX_HEIGHT_FRACTION, MIN_HEIGHT_LIMIT);
  const closeSheet = (): void => selection.clear();
  useAndroidBack(useIsFocused(), closeSheet);
  useKeyboardShortcuts({ Escape: closeSheet });

  const reportClosed = useEffectEvent(() => onHeightChange?.(0));
  useEffect(() => {
    Keyboard.dismiss();
    return () => reportClosed();
  }, []);

  return (
    <SheetPanel
      role="dialog"
      aria-label="Word"
      onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height)}
      style={[styles.sheet, { maxHeight, borderColor: colors.line }]}
    >
      <WordSheetContent selection={selection} selectedWord={selectedWord} />
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
});
