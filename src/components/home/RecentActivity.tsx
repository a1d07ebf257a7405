import { useState, type ReactElement } from "react";

import { isItemInProgress, sortItemsByRecency } from "@/core/library/items";
import type { LibraryItem } from "@/core/records/types";
import { ConversationRow } from "@/src/components/conversations/ConversationRow";
import { ItemCard } from "@/src/components/library/ItemCard";
import { ItemMenu } from "@/src/components/library/ItemMenu";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { SectionTitle } from "@/src/components/ui/SectionTitle";
import { useRecords } from "@/src/hooks/useRecords";

import { ContinueCard } from "./ContinueCard";

const RECENT_COUNT = 3;

export function RecentActivity(): ReactElement {
  const items = sortItemsByRecency(useRecords("libraryItems"));
  const conversations = useRecords("conversations");
  const [menuItem, setMenuItem] = useState<LibraryItem>();

  const currentItem = items.find(isItemInProgress);
  const recentItems = items.filter((item) => item !== currentItem).slice(0, RECENT_COUNT);
  const recentConversations = [...conversations]
    .sort((a, b) => b.last_message_at - a.last_message_at)
    .slice(0, RECENT_COUNT);

  return (
    <>
      {currentItem && (
        <>
          <SectionTitle>
            {currentItem.kind === "video" ? "Continue watching" : "Continue reading"}
          </SectionTitle>
          <ContinueCard item={currentItem} />
        </>
      )}
      {recentConversations.length > 0 && (
        <>
          <SectionTitle>Recent conversations</SectionTitle>
          <RowGroup>
            {recentConversations.map((conversation) => (
              <ConversationRow key={conversation.id} conversation={conversation} />
            ))}
          </RowGroup>
        </>
      )}
      {recentItems.length > 0 && <SectionTitle>Recent in your library</SectionTitle>}
      {recentItems.map((item) => (
        <ItemCard key={item.id} item={item} onOpenMenu={setMenuItem} />
      ))}
      {menuItem && <ItemMenu item={menuItem} onClose={() => setMenuItem(undefined)} />}
    </>
  );
}
