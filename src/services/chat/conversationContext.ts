import { buildConversationContext } from "@/core/chat/context";
import { sortMessages } from "@/core/chat/thread";
import type { ConversationContext } from "@/core/contracts/tutor";
import type { Conversation, LibraryItem, Message } from "@/core/records/types";
import type { RecordStore } from "@/src/storage/RecordStore";

const EXCERPT_LOOKBACK_MS = 90_000;

/** Returns the part of `item` that the learner studied last, or its beginning. */
async function loadSourceText(store: RecordStore, item: LibraryItem): Promise<string> {
  if (item.kind === "video") {
    const cues = await store.loadChildRecords("transcriptCues", item.id);
    return cues
      .filter((cue) => cue.end_ms >= item.position_ms - EXCERPT_LOOKBACK_MS)
      .sort((a, b) => a.start_ms - b.start_ms)
      .map((cue) => cue.text)
      .join("\n");
  }
  const pages = await store.loadChildRecords("textPages", item.id);
  const pageNumber = Math.max(item.current_page, 1);
  // The following page is included because the current one may hold only a title.
  return [pageNumber, pageNumber + 1]
    .flatMap((number) => pages.find((page) => page.page_no === number)?.text ?? [])
    .join("\n\n");
}

/** Returns the context as it stood before `turn`, or as it stands now if `turn` is omitted. */
export async function loadConversationContext(
  store: RecordStore,
  conversation: Conversation,
  turn?: Message,
): Promise<ConversationContext> {
  const { id, source_item_id } = conversation;
  const messages = sortMessages(await store.loadChildRecords("messages", id));
  const turnIndex = turn && messages.findIndex((message) => message.id === turn.id);
  const item = source_item_id ? store.getRecord("libraryItems", source_item_id) : undefined;

  return buildConversationContext({
    conversation: { ...conversation, formality: (turn ?? conversation).formality },
    profile: store.getRecords("profiles")[0],
    earlierMessages: messages.slice(0, turnIndex),
    words: store.getRecords("words"),
    patterns: store.getRecords("grammarPatterns"),
    sourceText: item ? await loadSourceText(store, item) : "",
    now: Date.now(),
  });
}
