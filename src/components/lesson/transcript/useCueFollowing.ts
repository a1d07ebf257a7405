import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef, type RefObject } from "react";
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
  onCommitLayoutEffect: () => void;
};

function isNearViewport(list: CueList, index: number): boolean {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return startIndex - 1 <= index && index <= endIndex + 1;
}

/** Changes with the cue and with its layout, as after a rotation, but not with scrolling. */
function createTargetKey(list: CueList, index: number, viewPosition: number): string {
  const { width, height } = list.getWindowSize();
  return [index, viewPosition, width, height, list.getLayout(index)?.height].join();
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
  const isListLoadedRef = useRef(false);
  const isDraggingRef = useRef(false);
  const lastTargetKeyRef = useRef<string | null>(null);
  const isMotionReduced = useReducedMotion();

  const followCue = (): void => {
    const list = listRef.current;
    if (!list || !isListLoadedRef.current) return;
    const { cueIndex, isFollowing } = controller.getState();
    const targetKey = isFollowing ? createTargetKey(list, cueIndex, viewPosition) : null;
    if (targetKey === lastTargetKeyRef.current) return;
    lastTargetKeyRef.current = targetKey;
    if (isFollowing && !isDraggingRef.current)
      scrollToCue(list, cueIndex, viewPosition, !isMotionReduced);
  };

  const handlePlaybackChange = useEffectEvent(followCue);
  useEffect(() => controller.subscribe(() => handlePlaybackChange()), [controller]);

  return {
    ref: listRef,
    onLoad: () => {
      isListLoadedRef.current = true;
      followCue();
    },
    onCommitLayoutEffect: followCue,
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
