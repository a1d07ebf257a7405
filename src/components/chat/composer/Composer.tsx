import { useImperativeHandle, useState, type ReactElement, type Ref } from "react";
import { StyleSheet, View } from "react-native";

import { isSendableText } from "@/core/chat/turnText";
import type { Conversation } from "@/core/records/types";
import { Footer } from "@/src/components/ui/Footer";
import { IconButton } from "@/src/components/ui/IconButton";
import { OfflineBanner } from "@/src/components/ui/OfflineBanner";
import { useTheme } from "@/src/theme/ThemeProvider";

import { useTurnActions } from "../useTurnActions";
import { CharacterCounter } from "./CharacterCounter";
import { MessageInput } from "./MessageInput";
import { MicrophoneBanner } from "./MicrophoneBanner";
import { MicrophoneButton, ROUND_BUTTON_STYLE } from "./MicrophoneButton";
import { RecordingStatus } from "./RecordingStatus";
import { SuggestionsSheet } from "./SuggestionsSheet";
import { useDraft } from "./useDraft";
import { useMicrophonePermission } from "./useMicrophonePermission";
import { useSpokenReplies } from "./useSpokenReplies";
import { useVoiceInput } from "./useVoiceInput";

export type ComposerHandle = { appendText: (text: string) => void };

type ComposerProps = {
  conversation: Conversation;
  /** Resolves to whether the turn was stored. */
  onSendText: (text: string) => Promise<boolean>;
  ref: Ref<ComposerHandle>;
};

export function Composer({ conversation, onSendText, ref }: ComposerProps): ReactElement {
  const { colors } = useTheme();
  const { sendRecording } = useTurnActions(conversation.id);
  const [draft, updateDraft] = useDraft(conversation.id);
  const [areSuggestionsOpen, setAreSuggestionsOpen] = useState(false);
  const { isDenied: isMicrophoneDenied, refreshPermission } = useMicrophonePermission();
  const voiceInput = useVoiceInput({
    onRecorded: sendRecording,
    onStartFailed: refreshPermission,
  });
  useSpokenReplies(conversation, { isMuted: voiceInput.mode !== undefined });

  const appendText = (text: string): void => updateDraft(`${draft.trim()} ${text}`.trim());
  useImperativeHandle(ref, () => ({ appendText }));

  const sendDraft = async (): Promise<void> => {
    if (!isSendableText(draft)) return;
    // Writes run in order, so the turn is on disk before the stored draft is cleared.
    const saving = onSendText(draft);
    updateDraft("");
    if (!(await saving)) updateDraft(draft);
  };

  return (
    <Footer isBar style={styles.footer}>
      <OfflineBanner message="Your messages will be sent when you reconnect." />
      {isMicrophoneDenied && <MicrophoneBanner onRefresh={refreshPermission} />}
      <CharacterCounter text={draft} />
      <View style={styles.controls}>
        {voiceInput.mode ? (
          <RecordingStatus voiceInput={voiceInput} />
        ) : (
          <>
            <IconButton
              icon="lightbulb"
              label="What can I say?"
              isOutlined
              onPress={() => setAreSuggestionsOpen(true)}
              style={styles.suggestionsButton}
            />
            <MessageInput
              lang={conversation.lang}
              value={draft}
              onChangeText={updateDraft}
              onSubmit={sendDraft}
            />
          </>
        )}
        {!voiceInput.mode && (draft.trim() !== "" || isMicrophoneDenied) ? (
          <IconButton
            icon="arrow-up"
            label="Send"
            color="onFill"
            disabled={!isSendableText(draft)}
            onPress={sendDraft}
            style={[ROUND_BUTTON_STYLE, { backgroundColor: colors.fill }]}
          />
        ) : (
          <MicrophoneButton voiceInput={voiceInput} />
        )}
      </View>
      {areSuggestionsOpen && (
        <SuggestionsSheet
          conversation={conversation}
          onSelect={appendText}
          onClose={() => setAreSuggestionsOpen(false)}
        />
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 8, paddingHorizontal: 14 },
  controls: { flexDirection: "row", alignItems: "flex-end", gap: 10 },
  suggestionsButton: { height: 48, marginHorizontal: -7 },
});
