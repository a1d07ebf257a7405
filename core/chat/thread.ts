import type { Formality } from "@/core/formality";
import type { Message } from "@/core/records/types";

export type ThreadItem =
  | { kind: "message"; key: string; message: Message }
  | { kind: "formality_change"; key: string; formality: Formality };

/** Oldest first. A reply is stored 1 ms after its turn, so it precedes a turn of the same time. */
export function sortMessages(messages: readonly Message[]): Message[] {
  const getRank = ({ role }: Message): number => (role === "assistant" ? 0 : 1);
  return [...messages].sort((a, b) => a.created_at - b.created_at || getRank(a) - getRank(b));
}

/** Returns a time after every message and its reply, even if the device's clock is behind. */
export function getNextTurnTime(messages: readonly Message[], now: number): number {
  return messages.reduce((time, { created_at }) => Math.max(time, created_at + 2), now);
}

/** False until the analysis arrives, and after a failed one: `unchecked` with no translation. */
export function hasAnalysis({ verdict, translation }: Message): boolean {
  return verdict === "unchecked" ? translation !== null : verdict !== null;
}

/** Marks each change of formality, including one that no turn has used yet. */
export function buildThread(
  sortedMessages: readonly Message[],
  currentFormality: Formality,
): ThreadItem[] {
  return sortedMessages.flatMap((message, index): ThreadItem[] => {
    const item: ThreadItem = { kind: "message", key: message.id, message };
    const formality = sortedMessages.at(index + 1)?.formality ?? currentFormality;
    return formality === message.formality
      ? [item]
      : [item, { kind: "formality_change", key: `${message.id}/formality`, formality }];
  });
}
