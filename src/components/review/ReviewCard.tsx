import { useState, type ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import Animated, { useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated";

import type { Word } from "@/core/records/types";
import { Button } from "@/src/components/ui/Button";
import { Petals } from "@/src/components/ui/Petals";
import { SpeakButton } from "@/src/components/ui/SpeakButton";
import { Text } from "@/src/components/ui/Text";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";
import { useIsShortWindow } from "@/src/components/ui/useIsShortWindow";
import { useKeyboardShortcuts } from "@/src/hooks/useKeyboardShortcuts";
import { ANIMATION_DURATION_MS, SHEET_RADIUS } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";

import { CardMeaning } from "./CardMeaning";

const MAX_LARGE_TERM_LENGTH = 11;

const FLIP_ANIMATION: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ perspective: 1000 }, { rotateY: "-80deg" }] },
    to: { transform: [{ perspective: 1000 }, { rotateY: "0deg" }] },
  },
  animationDuration: ANIMATION_DURATION_MS,
  animationTimingFunction: "ease-out",
};

export function ReviewCard({ word }: { word: Word }): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isShortWindow = useIsShortWindow();
  const [isFlipped, setIsFlipped] = useState(false);
  const flipCard = (): void => setIsFlipped(true);

  useKeyboardShortcuts({ " ": flipCard, Enter: flipCard, ArrowUp: flipCard });
  useAnnouncement(isFlipped ? word.translation : word.term);

  return (
    <Animated.View
      style={[
        styles.card,
        { backgroundColor: colors.card },
        isFlipped && !isMotionReduced && FLIP_ANIMATION,
      ]}
    >
      {/* A larger touch target. Keyboards and screen readers use the button inside. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={flipCard}
        style={[styles.face, isShortWindow && styles.compactFace]}
      >
        <Petals filledCount={word.box} size={isShortWindow ? 28 : 44} />
        <Text
          variant="term"
          role="heading"
          lang={word.lang}
          isCentered
          style={word.term.length <= MAX_LARGE_TERM_LENGTH && styles.largeTerm}
        >
          {word.term}
        </Text>
        <SpeakButton text={word.term} lang={word.lang} isTinted />
        {isFlipped ? (
          <CardMeaning wordId={word.id} />
        ) : (
          <Button
            label="Show meaning"
            variant="text"
            onPress={flipCard}
            style={styles.flipButton}
          />
        )}
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: SHEET_RADIUS },
  face: {
    minHeight: 360,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 32,
  },
  compactFace: { minHeight: 320, gap: 2, paddingVertical: 12 },
  largeTerm: { fontSize: 40, lineHeight: 56 },
  flipButton: { marginTop: 24 },
});
