import type { ChatTurn, ConversationContext } from "@/core/contracts/tutor";
import type { Message } from "@/core/records/types";

export type LearnerTurn = Pick<ChatTurn, "text" | "is_spoken">;

export type TranslatedText = { text: string; translation: string };

export type Reply = TranslatedText & {
  /** A title for the conversation, which only its opening has. */
  title?: string;
};

/** Receives the whole reply so far. */
export type ReplyListener = (text: string) => void;

export type Analysis = Pick<Message, "correction" | "fixes" | "translation"> & {
  verdict: NonNullable<Message["verdict"]>;
  /** The patterns that the turn uses without an error. */
  correctPatternKeys: string[];
};

export const UNCHECKED_ANALYSIS: Analysis = {
  verdict: "unchecked",
  correction: null,
  fixes: [],
  translation: null,
  correctPatternKeys: [],
};

export type Tutor = {
  openConversation(context: ConversationContext, onText: ReplyListener): Promise<Reply>;
  replyToTurn(
    context: ConversationContext,
    turn: LearnerTurn,
    onText: ReplyListener,
  ): Promise<Reply>;
  analyzeTurn(context: ConversationContext, turn: LearnerTurn): Promise<Analysis>;
  suggestReplies(context: ConversationContext): Promise<TranslatedText[]>;
};
