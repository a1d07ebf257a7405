import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { suggestRepliesContract } from "@/core/contracts/tutor";
import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";
import type { Conversation } from "@/core/records/types";
import { formatCount } from "@/core/text/format";
import { Announcer } from "@/src/components/ui/Announcer";
import { Banner } from "@/src/components/ui/Banner";
import { ListRow } from "@/src/components/ui/ListRow";
import { LoadingState } from "@/src/components/ui/LoadingState";
import { OfflineBanner } from "@/src/components/ui/OfflineBanner";
import { Sheet } from "@/src/components/ui/Sheet";
import { SpeakButton } from "@/src/components/ui/SpeakButton";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useChildRecords, useProfile } from "@/src/hooks/useRecords";
import { useServices } from "@/src/hooks/useServices";
import { useSession } from "@/src/hooks/useSession";
import { loadConversationContext } from "@/src/services/chat/conversationContext";
import { CARD_RADIUS } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";

type SuggestionsSheetProps = {
  conversation: Conversation;
  onSelect: (text: string) => void;
  onClose: () => void;
};

export function SuggestionsSheet({
  conversation,
  onSelect,
  onClose,
}: SuggestionsSheetProps): ReactElement {
  const { colors } = useTheme();
  const { api } = useServices();
  const { store } = useSession();
  const isOnline = useIsOnline();
  const { native_lang, level } = useProfile();
  const { id, lang, formality, last_message_at } = conversation;
  const messageCount = useChildRecords("messages", id)?.length;

  // Cached until the conversation changes, so that reopening the sheet uses no allowance.
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [
      "replySuggestions",
      id,
      last_message_at,
      messageCount,
      formality,
      level,
      native_lang,
    ],
    queryFn: async () =>
      api.call(suggestRepliesContract, await loadConversationContext(store, conversation)),
    enabled: isOnline,
  });

  return (
    <Sheet title="What can I say?" onClose={onClose}>
      <Announcer
        message={data ? `${formatCount(data.suggestions.length, "suggestion")} ready.` : ""}
      />
      {!data && <OfflineBanner message="Suggestions need a connection." />}
      {isFetching && <LoadingState message="Thinking of some replies…" />}
      {error && isOnline && !isFetching ? (
        <Banner
          tone="error"
          message={getErrorMessage(error)}
          action={{ label: "Retry", onPress: () => void refetch() }}
        />
      ) : null}
      {data?.suggestions.map(({ text, translation }, index) => (
        <View key={index} style={[styles.suggestion, { backgroundColor: colors.canvas }]}>
          <ListRow
            title={text}
            titleLang={lang}
            subtitle={translation}
            subtitleLang={native_lang}
            onPress={() => {
              onSelect(text);
              onClose();
            }}
            style={styles.text}
          />
          <SpeakButton text={text} lang={lang} />
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: 4,
    borderRadius: CARD_RADIUS,
  },
  text: { flex: 1, paddingRight: 0 },
});
