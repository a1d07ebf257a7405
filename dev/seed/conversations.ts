import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import { formalitySchema } from "@/core/formality";
import type { LanguageCode } from "@/core/languages";
import { deriveId, deriveReplyId } from "@/core/records/ids";
import type { NewFields } from "@/core/records/types";
import { createFix } from "@/dev/tutor/grammarRules";
import { runRecordTransaction, type RecordTransaction } from "@/functions/sync/recordTransaction";
import { createEncodedTokens } from "@/functions/text/tokenize";
import { countPatternUses } from "@/functions/tutor/patternCounts";
import type { Analysis, TranslatedText } from "@/functions/tutor/Tutor";

import es from "./conversations/es.json";
import fr from "./conversations/fr.json";
import ja from "./conversations/ja.json";

type SampleTurn = TranslatedText & {
  correction: string | null;
  /** Explanations by pattern key. */
  fixes: Partial<Record<string, string>>;
  correctPatternKeys: string[];
  reply: TranslatedText;
};

type SampleConversation = {
  title: string;
  formality: string;
  topic: string | null;
  ageHours: number;
  opening: TranslatedText;
  turns: SampleTurn[];
};

type MessageContent = Omit<NewFields<"messages">, "conversation_id" | "formality" | "status">;

function createAnalysis(turn: SampleTurn, lang: LanguageCode): Analysis {
  const { correction, translation, correctPatternKeys } = turn;
  const fixes = Object.entries(turn.fixes).map(([patternKey, explanation = ""]) =>
    createFix(lang, patternKey, explanation),
  );
  const verdict = correction ? "corrected" : "correct";
  return { verdict, correction, fixes, translation, correctPatternKeys };
}

async function seedConversation(
  userId: string,
  lang: LanguageCode,
  sample: SampleConversation,
): Promise<void> {
  const { title, topic, opening, turns } = sample;
  const conversationId = deriveId("sampleConversation", userId, title);
  const formality = formalitySchema.parse(sample.formality);
  const startTime = Date.now() - sample.ageHours * millisecondsInHour;

  async function createMessage(
    transaction: RecordTransaction,
    id: string,
    content: MessageContent,
  ): Promise<void> {
    transaction.create("messages", id, {
      ...content,
      conversation_id: conversationId,
      formality,
      status: "sent",
      text_tokens: await createEncodedTokens(content.text, lang),
      correction_tokens:
        content.correction && (await createEncodedTokens(content.correction, lang)),
    });
  }

  await runRecordTransaction(userId, async (transaction) => {
    transaction.create("conversations", conversationId, {
      lang,
      formality,
      title,
      topic,
      created_at: startTime,
      last_message_at: startTime + turns.length * millisecondsInMinute,
    });
    await createMessage(transaction, deriveReplyId(conversationId), {
      ...opening,
      role: "assistant",
      created_at: startTime,
    });
  });

  for (const [index, turn] of turns.entries()) {
    const turnId = deriveId(conversationId, index);
    const turnContent = {
      text: turn.text,
      created_at: startTime + (index + 1) * millisecondsInMinute,
    };
    const analysis = createAnalysis(turn, lang);
    const { correctPatternKeys, ...analysisFields } = analysis;

    // One transaction per turn, because pattern counts are read from committed records.
    await runRecordTransaction(userId, async (transaction) => {
      await createMessage(transaction, turnId, { ...turnContent, ...analysisFields, role: "user" });
      await createMessage(transaction, deriveReplyId(turnId), {
        ...turn.reply,
        role: "assistant",
        created_at: turnContent.created_at + 1,
      });
      await countPatternUses(transaction, { ...turnContent, id: turnId, lang, analysis });
    });
  }
}

/** Gives a new learner three weeks of corrected conversations, and the pattern counts that follow. */
export async function seedConversations(userId: string): Promise<void> {
  for (const sample of es) await seedConversation(userId, "es", sample);
  for (const sample of ja) await seedConversation(userId, "ja", sample);
  for (const sample of fr) await seedConversation(userId, "fr", sample);
}
