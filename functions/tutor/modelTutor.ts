import { z } from "zod";

import { MAX_TOPIC_LENGTH } from "@/core/records/conversation";
import { truncateText } from "@/core/text/characters";
import type { ModelClient } from "@/functions/ai/modelClient";

import { buildAnalysisPrompt, createAnalysisSchema } from "./analysisPrompt";
import {
  buildOpeningPrompt,
  buildReplyPrompt,
  buildSuggestionsPrompt,
  SUGGESTION_COUNT,
} from "./conversationPrompts";
import { interpretAnalysis } from "./interpretAnalysis";
import { requiredTextSchema } from "./modelText";
import type { ReplyListener, Tutor } from "./Tutor";

// The timeouts leave time to store the results within the deadlines of the contracts.
const REPLY_OPTIONS = { temperature: 0.7, maxTokens: 700, timeoutMs: 75_000 };
const ANALYSIS_OPTIONS = { temperature: 0, maxTokens: 2000, timeoutMs: 75_000 };
const SUGGESTION_OPTIONS = { temperature: 0.7, maxTokens: 700, timeoutMs: 50_000 };

// `reply` comes first, so that it streams before the model writes anything else.
const replySchema = z.object({ reply: requiredTextSchema, translation: requiredTextSchema });
const partialReplySchema = replySchema.pick({ reply: true });
const openingSchema = replySchema.extend({ title: z.string().trim() });

const suggestionsSchema = z.object({
  suggestions: z
    .array(z.object({ text: requiredTextSchema, translation: requiredTextSchema }))
    .min(1)
    .meta({ minItems: SUGGESTION_COUNT, maxItems: SUGGESTION_COUNT }),
});

/** Returns an `onPartial` handler that calls `onText` only when the reply has changed. */
function createPartialHandler(onText: ReplyListener): (partialValue: unknown) => void {
  let previousText = "";
  return (partialValue) => {
    const text = partialReplySchema.safeParse(partialValue).data?.reply;
    if (text === undefined || text === previousText) return;
    previousText = text;
    onText(text);
  };
}

export function createModelTutor(modelClient: ModelClient): Tutor {
  return {
    async openConversation(context, onText) {
      const { reply, translation, title } = await modelClient.completeJson({
        ...REPLY_OPTIONS,
        ...buildOpeningPrompt(context),
        schemaName: "tutor_opening",
        schema: openingSchema,
        onPartial: createPartialHandler(onText),
      });
      return { text: reply, translation, title: truncateText(title, MAX_TOPIC_LENGTH) };
    },

    async replyToTurn(context, turn, onText) {
      const { reply, translation } = await modelClient.completeJson({
        ...REPLY_OPTIONS,
        ...buildReplyPrompt(context, turn),
        schemaName: "tutor_reply",
        schema: replySchema,
        onPartial: createPartialHandler(onText),
      });
      return { text: reply, translation };
    },

    async analyzeTurn(context, turn) {
      const output = await modelClient.completeJson({
        ...ANALYSIS_OPTIONS,
        ...buildAnalysisPrompt(context, turn),
        schemaName: "turn_analysis",
        schema: createAnalysisSchema(context.lang),
      });
      return interpretAnalysis(output, context, turn);
    },

    async suggestReplies(context) {
      const { suggestions } = await modelClient.completeJson({
        ...SUGGESTION_OPTIONS,
        ...buildSuggestionsPrompt(context),
        schemaName: "reply_suggestions",
        schema: suggestionsSchema,
      });
      return suggestions.slice(0, SUGGESTION_COUNT);
    },
  };
}
