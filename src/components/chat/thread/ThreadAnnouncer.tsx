import { useState, type ReactElement } from "react";

import type { Message } from "@/core/records/types";
import { Announcer } from "@/src/components/ui/Announcer";

const VERDICT_ANNOUNCEMENTS: Record<NonNullable<Message["verdict"]>, string> = {
  correct: "Your sentence was right.",
  corrected: "Your sentence has a fix.",
  native_language: "Your sentence was translated for you.",
  unchecked: "Your sentence couldn't be judged.",
};

function describeLatestExchange(messages: Message[]): string {
  if (messages.at(-1)?.role !== "assistant") return "";
  const verdict = messages.at(-2)?.verdict;
  return `${verdict ? VERDICT_ANNOUNCEMENTS[verdict] : ""} Your partner replied.`.trim();
}

/** Tells screen readers when a reply and its feedback have arrived. It is not visible. */
export function ThreadAnnouncer({ messages }: { messages: Message[] }): ReactElement {
  const latestId = messages.at(-1)?.id;
  const [latestIdAtMount] = useState(latestId);
  const announcement = latestId === latestIdAtMount ? "" : describeLatestExchange(messages);
  return <Announcer message={announcement} />;
}
