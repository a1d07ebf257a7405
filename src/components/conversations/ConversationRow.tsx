import type { ReactElement } from "react";

import { SUGGESTED_TOPICS } from "@/core/chat/topics";
import { FORMALITY_LABELS } from "@/core/formality";
import { LANGUAGES } from "@/core/languages";
import type { Conversation } from "@/core/records/types";
import { formatPastTime } from "@/core/text/format";
import type { IconName } from "@/src/components/ui/Icon";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { ListRow } from "@/src/components/ui/ListRow";
import { Text } from "@/src/components/ui/Text";
import { useNow } from "@/src/hooks/useNow";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

function getTopicIcon({ topic, source_item_id }: Conversation): IconName {
  if (source_item_id) return "book-open";
  return SUGGESTED_TOPICS.find(({ label }) => label === topic)?.icon ?? "comment";
}

type ConversationRowProps = {
  conversation: Conversation;
  disabled?: boolean;
  isTimeHidden?: boolean;
};

export function ConversationRow({
  conversation,
  disabled,
  isTimeHidden,
}: ConversationRowProps): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const { id, title, lang, formality, last_message_at } = conversation;

  return (
    <ThemeProvider lang={lang}>
      <ListRow
        title={title}
        titleLang={lang}
        subtitle={`${LANGUAGES[lang].name} · ${FORMALITY_LABELS[formality]}`}
        numberOfLines={1}
        leading={<IconBadge icon={getTopicIcon(conversation)} />}
        trailing={
          !isTimeHidden && (
            <Text variant="caption" color="muted">
              {formatPastTime(last_message_at, now)}
            </Text>
          )
        }
        disabled={disabled}
        onPress={() => navigation.navigate("Chat", { conversationId: id })}
      />
    </ThemeProvider>
  );
}
