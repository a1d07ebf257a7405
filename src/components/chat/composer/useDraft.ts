import { useRef, useState } from "react";
import { z } from "zod";

import { useSession } from "@/src/hooks/useSession";
import { useWrite } from "@/src/hooks/useWrite";
import type { LocalValue } from "@/src/storage/localValues";
import type { RecordStore } from "@/src/storage/RecordStore";
import type { StoreTransaction } from "@/src/storage/StoreTransaction";

/** Unsent text by conversation id. */
const DRAFTS: LocalValue<Record<string, string>> = {
  key: "chat-drafts",
  schema: z.record(z.string(), z.string()),
  defaultValue: {},
};

function getDraft(store: RecordStore, conversationId: string): string {
  return store.getLocalValue(DRAFTS)[conversationId] ?? "";
}

/** Also drops the drafts that are empty or whose conversation was deleted. */
function saveDraft(
  store: RecordStore,
  transaction: StoreTransaction,
  conversationId: string,
  text: string,
): void {
  if (text === getDraft(store, conversationId)) return;
  const entries = Object.entries({ ...store.getLocalValue(DRAFTS), [conversationId]: text }).filter(
    ([id, draft]) => draft !== "" && store.getRecord("conversations", id),
  );
  transaction.setLocalValue(DRAFTS, Object.fromEntries(entries));
}

/** The composer's text, persisted on the device. */
export function useDraft(conversationId: string): [string, (text: string) => void] {
  const { store } = useSession();
  const write = useWrite();
  const [draft, setDraft] = useState(() => getDraft(store, conversationId));
  const latestDraft = useRef(draft);

  const updateDraft = (text: string): void => {
    setDraft(text);
    latestDraft.current = text;
    // Queued writes all read `latestDraft`, so a burst of keystrokes reaches the disk once.
    void write((transaction) => saveDraft(store, transaction, conversationId, latestDraft.current));
  };

  return [draft, updateDraft];
}
