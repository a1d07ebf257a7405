import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { TranscriptCue } from "@/core/records/types";
import { usePlaybackState } from "@/src/components/lesson/usePlaybackState";
import { Button } from "@/src/components/ui/Button";
import { RecycledCell } from "@/src/components/ui/listCells";
import { MIN_TOUCH_SIZE } from "@/src/theme/metrics";

import { CueRow, type CueRowProps } from "./CueRow";
import { useCueFollowing } from "./useCueFollowing";

const LIST_PADDING = 12;
const FOLLOW_BUTTON_SPACE = MIN_TOUCH_SIZE + 2 * LIST_PADDING;
/** Leaves the previous cue visible above the current one. */
const CUE_VIEW_POSITION = 0.25;

type TranscriptProps = Pick<CueRowProps, "lang" | "controller" | "selection" | "onReveal"> & {
  cues: TranscriptCue[];
  isTextHidden: boolean;
  revealedIndex: number | null;
  translatedIndex: number | null;
  /** The height of the word sheet, above which the current cue must stay. */
  coveredHeight: number;
};

export function Transcript({
  cues,
  lang,
  controller,
  selection,
  isTextHidden,
  revealedIndex,
  translatedIndex,
  coveredHeight,
  onReveal,
}: TranscriptProps): ReactElement {
  const [initialIndex] = useState(() => Math.max(0, controller.getState().cueIndex - 1));
  const isFollowing = usePlaybackState(controller, (state) => state.isFollowing);
  const followingProps = useCueFollowing(controller, coveredHeight > 0 ? 0 : CUE_VIEW_POSITION);

  return (
    <View role="region" aria-label="Transcript" style={styles.transcript}>
      <FlashList
        {...followingProps}
        data={cues}
        initialScrollIndex={initialIndex}
        keyExtractor={(cue) => cue.id}
        CellRendererComponent={RecycledCell}
        contentContainerStyle={{
          paddingTop: LIST_PADDING,
          paddingHorizontal: LIST_PADDING,
          paddingBottom: Math.max(coveredHeight, FOLLOW_BUTTON_SPACE),
        }}
        renderItem={({ item, index }) => (
          <CueRow
            cue={item}
            index={index}
            lang={lang}
            controller={controller}
            selection={selection}
            isHidden={isTextHidden && index !== revealedIndex}
            isTranslated={index === translatedIndex}
            onReveal={onReveal}
          />
        )}
      />
      {!isFollowing && (
        <Button
          label="Back to current line"
          icon="crosshairs"
          isCompact
          onPress={() => controller.setIsFollowing(true)}
          style={styles.followButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  transcript: { flex: 1 },
  followButton: {
    position: "absolute",
    bottom: LIST_PADDING,
    alignSelf: "center",
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
