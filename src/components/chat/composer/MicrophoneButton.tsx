import * as Haptics from "expo-haptics";
import { useRef, type ReactElement } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { useTheme } from "@/src/theme/ThemeProvider";

import { getAssistiveActivationProps } from "./inputProps";
import type { VoiceInput } from "./useVoiceInput";

const CANCEL_SLIDE_DISTANCE = 80;

export const ROUND_BUTTON_STYLE = { width: 48, height: 48, borderRadius: 24 };

/** Hold to talk and slide left to cancel. A screen reader or a keyboard toggles it instead. */
export function MicrophoneButton({ voiceInput }: { voiceInput: VoiceInput }): ReactElement {
  const { colors } = useTheme();
  const { mode, startRecording, finishRecording, cancelRecording } = voiceInput;
  const touchStartX = useRef(0);

  const handleTouchStart = ({ nativeEvent }: GestureResponderEvent): void => {
    touchStartX.current = nativeEvent.pageX;
    void Haptics.selectionAsync();
    startRecording("held");
  };

  const handleTouchMove = ({ nativeEvent }: GestureResponderEvent): void => {
    if (touchStartX.current - nativeEvent.pageX > CANCEL_SLIDE_DISTANCE) cancelRecording();
  };

  return (
    <View
      accessible
      role="button"
      aria-label={mode ? "Send recording" : "Record a message"}
      {...getAssistiveActivationProps(() =>
        mode ? finishRecording() : startRecording("hands_free"),
      )}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleTouchStart}
      onResponderMove={handleTouchMove}
      onResponderRelease={finishRecording}
      onResponderTerminate={cancelRecording}
      style={[
        styles.button,
        { backgroundColor: colors.fill },
        mode && { boxShadow: `0 0 0 8px ${colors.tint}` },
      ]}
    >
      <Icon name={mode === "hands_free" ? "arrow-up" : "microphone"} size={20} color="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    ...ROUND_BUTTON_STYLE,
    alignItems: "center",
    justifyContent: "center",
    cursor: "pointer",
    userSelect: "none",
  },
});
