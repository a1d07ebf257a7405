import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch, type UseFormReturn } from "react-hook-form";
import { z } from "zod";

import { SUGGESTED_TOPICS } from "@/core/chat/topics";
import type { LanguageCode } from "@/core/languages";
import { conversationFieldsSchema, MAX_TOPIC_LENGTH } from "@/core/records/conversation";
import type { LibraryItem } from "@/core/records/types";
import { useProfile, useRecord, useRecords } from "@/src/hooks/useRecords";
import { useSession } from "@/src/hooks/useSession";
import { useWrite } from "@/src/hooks/useWrite";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { enqueueConversation } from "@/src/services/chat/queuedConversations";
import { createId } from "@/src/storage/ids";

const formSchema = conversationFieldsSchema.pick({ lang: true, formality: true }).extend({
  topic: z
    .string()
    .trim()
    .max(MAX_TOPIC_LENGTH, `A topic can have up to ${MAX_TOPIC_LENGTH} characters.`),
});
type FormValues = z.infer<typeof formSchema>;

type NewConversationForm = Pick<UseFormReturn<FormValues>, "control" | "setValue"> & {
  values: FormValues;
  /** The conversation is about this item when its title is the topic. */
  suggestedItem: LibraryItem | undefined;
  /** False for an empty or a suggested topic. */
  hasTypedTopic: boolean;
  startConversation: () => void;
};

function findLatestItem(
  items: readonly LibraryItem[],
  lang: LanguageCode,
): LibraryItem | undefined {
  const getLastUseTime = (item: LibraryItem): number => item.last_opened_at ?? item.created_at;
  return items
    .filter((item) => item.lang === lang && item.status === "ready")
    .sort((a, b) => getLastUseTime(b) - getLastUseTime(a))
    .at(0);
}

export function useNewConversationForm(itemId: string | undefined): NewConversationForm {
  const navigation = useAppNavigation();
  const { store } = useSession();
  const write = useWrite();
  const profile = useProfile();
  const items = useRecords("libraryItems");
  const requestedItem = useRecord("libraryItems", itemId);
  // One id for the form's lifetime, so that a double press creates one conversation.
  const [conversationId] = useState(createId);

  const { control, setValue, handleSubmit } = useForm<FormValues>({
    resolver: zodResolver(formSchema),
    defaultValues: {
      lang: requestedItem?.lang ?? profile.target_lang,
      formality: profile.default_formality,
      topic: requestedItem?.title ?? "",
    },
  });
  const [lang, formality, topic] = useWatch({ control, name: ["lang", "formality", "topic"] });
  const suggestedItem = requestedItem?.lang === lang ? requestedItem : findLatestItem(items, lang);
  const suggestedTopics = [suggestedItem?.title, ...SUGGESTED_TOPICS.map(({ label }) => label)];

  const createConversation = async (values: FormValues): Promise<void> => {
    const isSaved = await write((transaction) => {
      transaction.create("conversations", conversationId, {
        ...values,
        topic: values.topic || null,
        title: values.topic || "Free talk",
        source_item_id: suggestedItem?.title.trim() === values.topic ? suggestedItem.id : null,
        last_message_at: transaction.now,
        created_at: transaction.now,
      });
      enqueueConversation(store, transaction, conversationId);
    });
    if (isSaved && navigation.isFocused()) navigation.replace("Chat", { conversationId });
  };

  return {
    control,
    setValue,
    values: { lang, formality, topic },
    suggestedItem,
    hasTypedTopic: topic.trim() !== "" && !suggestedTopics.includes(topic),
    startConversation: handleSubmit(createConversation),
  };
}
