import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type RefObject } from "react";
import type { ScrollViewProps } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { TranscriptCue } from "@/core/records/types";
import type { PlaybackController } from "@/src/components/lesson/PlaybackController";

type CueList = FlashListRef<TranscriptCue>;

type FollowingProps = Pick<
  ScrollViewProps,
  "onScroll" | "onScrollBeginDrag" | "onScrollEndDrag"
> & {
  ref: RefObject<CueList | null>;
  onLoad: () => void;
};

function isNearViewport(list: CueList, index: number): boolean {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return startIndex - 1 <= index && index <= endIndex + 1;
}

function scrollToCue(list: CueList, index: number, viewPosition: number, animated: boolean): void {
  const layout = list.getLayout(index);
  if (!layout || !isNearViewport(list, index)) {
    void list.scrollToIndex({ index, viewPosition, animated: false });
    return;
  }
  // A nearby row is already measured. `scrollToIndex` would render the list five times to find it.
  const freeHeight = Math.max(0, list.getWindowSize().height - layout.height);
  list.scrollToOffset({ offset: Math.max(0, layout.y - freeHeight * viewPosition), animated });
}

/**
 * Returns list props that keep the current cue at `viewPosition` (0 is the top, 1 the bottom).
 * Following stops when the learner scrolls that cue out of view, and resumes when it is back.
 */
export function useCueFollowing(
  controller: PlaybackController,
  viewPosition: number,
): FollowingProps {
  const listRef = useRef<CueList>(null);
  const isDraggingRef = useRef(false);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isListLoaded) return;
    let followedIndex: number | null = null;
    const followCue = (): void => {
      const { cueIndex, isFollowing } = controller.getState();
      const shouldScroll = isFollowing && cueIndex !== followedIndex && !isDraggingRef.current;
      followedIndex = isFollowing ? cueIndex : null;
      if (shouldScroll && listRef.current)
        scrollToCue(listRef.current, cueIndex, viewPosition, !isMotionReduced);
    };
    followCue();
    return controller.subscribe(followCue);
  }, [controller, isListLoaded, viewPosition, isMotionReduced]);

  return {
    ref: listRef,
    onLoad: () => setIsListLoaded(true),
    onScroll: () => {
      const list = listRef.current;
      if (list) controller.setIsFollowing(isNearViewport(list, controller.getState().cueIndex));
    },
    onScrollBeginDrag: () => {
      isDraggingRef.current = true;
    },
    onScrollEndDrag: () => {
      isDraggingRef.current = false;
    },
  };
}
