import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { LibraryItem, TranscriptCue } from "@/core/records/types";
import { useWordSelection } from "@/src/components/text/useWordSelection";
import { WordSheet } from "@/src/components/text/WordSheet";
import { Footer } from "@/src/components/ui/Footer";
import { useIsShortWindow } from "@/src/components/ui/useIsShortWindow";
import { useReadingOrder } from "@/src/components/ui/useReadingOrder";

import { StudyControls } from "./controls/StudyControls";
import { TransportControls } from "./controls/TransportControls";
import { LessonHeader } from "./LessonHeader";
import { VideoPane } from "./player/VideoPane";
import { Transcript } from "./transcript/Transcript";
import { useLessonPlayback } from "./useLessonPlayback";

/** Below this height, a landscape window has no room for the video above the transcript. */
const MIN_STACKED_HEIGHT = 600;

type LessonProps = { item: LibraryItem; cues: TranscriptCue[]; startMs: number | undefined };

export function Lesson({ item, cues, startMs }: LessonProps): ReactElement {
  const controller = useLessonPlayback(item, cues, startMs);
  const selection = useWordSelection({ shouldSaveOnSelect: false });
  const [isTextHidden, setIsTextHidden] = useState(false);
  const [revealedIndex, setRevealedIndex] = useState<number | null>(null);
  const [translatedIndex, setTranslatedIndex] = useState<number | null>(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const { width, height } = useWindowDimensions();
  const isSideBySide = width > height && height < MIN_STACKED_HEIGHT;
  const bodyRef = useRef<View>(null);
  // After the controls, so that Tab does not have to pass through every cue to reach them.
  useReadingOrder(bodyRef, 1);
  // On a small phone, the video and the word sheet would leave no room for the tapped line.
  const isVideoCollapsed = useIsShortWindow() && !isSideBySide && sheetHeight > 0;

  const toggleText = (): void => {
    setIsTextHidden(!isTextHidden);
    setRevealedIndex(null);
  };

  return (
    <>
      <LessonHeader title={item.title} lang={item.lang} controller={controller} />
      <View ref={bodyRef} style={[styles.body, isSideBySide && styles.sideBySide]}>
        <View style={[isSideBySide && styles.videoColumn, isVideoCollapsed && styles.collapsed]}>
          <VideoPane
            playbackJson={item.playback}
            sourceUrl={item.source_url}
            controller={controller}
          />
        </View>
        <Transcript
          cues={cues}
          lang={item.lang}
          controller={controller}
          selection={selection}
          isTextHidden={isTextHidden}
          revealedIndex={revealedIndex}
          translatedIndex={translatedIndex}
          coveredHeight={sheetHeight}
          onReveal={setRevealedIndex}
        />
      </View>
      <Footer isBar style={[styles.footer, isSideBySide && styles.sideBySide]}>
        <TransportControls
          lang={item.lang}
          controller={controller}
          isTextHidden={isTextHidden}
          onToggleText={toggleText}
        />
        <StudyControls
          itemId={item.id}
          controller={controller}
          translatedIndex={translatedIndex}
          onTranslate={setTranslatedIndex}
        />
      </Footer>
      <WordSheet selection={selection} onHeightChange={setSheetHeight} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  sideBySide: { flexDirection: "row" },
  videoColumn: { flex: 1, justifyContent: "center" },
  collapsed: { height: 0, overflow: "hidden" },
  footer: { gap: 8, paddingHorizontal: 12, paddingTop: 8 },
});
