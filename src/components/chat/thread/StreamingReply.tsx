import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated";

import { deriveReplyId } from "@/core/records/ids";
import { FadeIn } from "@/src/components/ui/FadeIn";
import { Text } from "@/src/components/ui/Text";
import { useStoreSelector } from "@/src/hooks/useRecords";
import { useTheme } from "@/src/theme/ThemeProvider";

import { messageStyles, useMessageTextSettings } from "../MessageText";
import { Bubble, BubbleActions } from "./Bubble";

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.35 } },
  animationDuration: 600,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
};

function TypingIndicator(): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Your partner is writing"
      style={[styles.dots, !isMotionReduced && PULSE_ANIMATION]}
    >
      {[0, 1, 2].map((index) => (
        <View key={index} style={[styles.dot, { backgroundColor: colors.muted }]} />
      ))}
    </Animated.View>
  );
}

type StreamingReplyProps = { jobId: string; text: string };

/** The reply to job `jobId` while it is generated. Renders nothing once the reply is stored. */
export function StreamingReply({ jobId, text }: StreamingReplyProps): ReactElement | null {
  const { lang } = useMessageTextSettings();
  const replyId = deriveReplyId(jobId);
  const isStored = useStoreSelector((store) => store.getRecord("messages", replyId) !== undefined);

  if (isStored) return null;
  return (
    <FadeIn offsetY={8} style={styles.reply}>
      <Bubble variant="partner">
        {text ? (
          <>
            <Text testID="streaming-reply" lang={lang} style={messageStyles.text}>
              {text}
            </Text>
            {/* Reserves the height of the buttons, so the text stays still when they appear. */}
            <BubbleActions />
          </>
        ) : (
          <TypingIndicator />
        )}
      </Bubble>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  reply: { marginTop: 8 },
  dots: { height: 26, flexDirection: "row", alignItems: "center", gap: 5, paddingHorizontal: 2 },
  dot: { width: 7, height: 7, borderRadius: 4 },
});
