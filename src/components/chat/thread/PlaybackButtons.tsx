import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SpeakButton } from "@/src/components/ui/SpeakButton";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { useSpeech } from "@/src/hooks/useSpeech";
import { MIN_TOUCH_SIZE } from "@/src/theme/metrics";

import { useMessageTextSettings } from "../MessageText";

export function PlaybackButtons({ text }: { text: string }): ReactElement {
  const { lang } = useMessageTextSettings();
  const { isSpeaking, speak, stop } = useSpeech(lang);
  return (
    <>
      <SpeakButton text={text} lang={lang} />
      <Touchable
        aria-label={isSpeaking ? "Stop" : "Listen slowly"}
        onPress={isSpeaking ? stop : () => speak(text, { isSlow: true })}
        style={styles.slowButton}
      >
        <Text variant="captionStrong" color="ink">
          {isSpeaking ? "Stop" : "Slow"}
        </Text>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  slowButton: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
