import { useState, type KeyboardEvent, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { formatPageLabel, getPageAtProgress } from "@/core/reader/position";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { MIN_TOUCH_SIZE } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";

import { PAGE_MARGIN } from "../page/pageMetrics";
import type { Paging } from "../usePaging";

const THUMB_SIZE = 14;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type PageSliderProps = {
  paging: Paging;
  /** The page under the thumb, which differs from the open page during a drag. */
  value: number;
  onPreview: (pageNumber: number | undefined) => void;
};

export function PageSlider({ paging, value, onPreview }: PageSliderProps): ReactElement {
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(1);
  const { pageCount, nextPageSide, turnPage, jumpToPage } = paging;
  const isMirrored = nextPageSide === "left";
  const progress = value / pageCount;

  const getPageAt = (x: number): number => {
    const fraction = (x - PAGE_MARGIN) / trackWidth;
    return getPageAtProgress(isMirrored ? 1 - fraction : fraction, pageCount);
  };
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onUpdate(({ x }) => onPreview(getPageAt(x)))
    .onEnd(({ x }, isCompleted) => isCompleted && jumpToPage(getPageAt(x)))
    .onFinalize(() => onPreview(undefined));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => jumpToPage(getPageAt(x)));

  const handleKeyDown = ({ key }: KeyboardEvent): void => {
    if (key === "ArrowLeft") turnPage("left");
    if (key === "ArrowRight") turnPage("right");
    if (key === "Home") jumpToPage(1);
    if (key === "End") jumpToPage(pageCount);
  };

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        // `role="slider"` does not set the iOS trait that lets VoiceOver change the value.
        accessibilityRole="adjustable"
        aria-label="Page"
        aria-valuemin={1}
        aria-valuemax={pageCount}
        aria-valuenow={value}
        aria-valuetext={formatPageLabel(value, pageCount)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          jumpToPage(nativeEvent.actionName === "increment" ? value + 1 : value - 1)
        }
        {...(Platform.OS === "web" && { tabIndex: 0, onKeyDown: handleKeyDown })}
        style={styles.slider}
      >
        <View
          aria-hidden
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
          style={[styles.track, isMirrored && styles.mirrored]}
        >
          <ProgressBar progress={progress} label="Reading progress" />
          <View
            style={[styles.thumb, { left: `${progress * 100}%`, backgroundColor: colors.graphic }]}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {
    height: MIN_TOUCH_SIZE,
    marginBottom: -8,
    paddingHorizontal: PAGE_MARGIN,
    outlineOffset: -8,
  },
  track: { flex: 1, justifyContent: "center" },
  mirrored: { transform: [{ scaleX: -1 }] },
  thumb: {
    position: "absolute",
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: THUMB_SIZE / 2,
  },
});
