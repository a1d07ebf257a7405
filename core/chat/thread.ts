import type { Formality } from "@/core/formality";
import type { Message } from "@/core/records/types";

type FormalityChange = { id: string; newFormality: Formality };

export type ThreadItem = Message | FormalityChange;

/** Oldest first. */
export function sortMessages(messages: readonly Message[]): Message[] {
  return [...messages].sort((a, b) => a.created_at - b.created_at);
}

/** Leaves room for each reply, stored 1 ms after its turn, even if the device's clock is behind. */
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
    const newFormality = sortedMessages.at(index + 1)?.formality ?? currentFormality;
    if (newFormality === message.formality) return [message];
    return [message, { id: `${message.id}/formality`, newFormality }];
  });
}
