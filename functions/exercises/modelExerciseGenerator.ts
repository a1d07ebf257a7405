import { z } from "zod";

import { AppError } from "@/core/errors";
import { getExerciseRules } from "@/core/exercises/items";
import type { ModelClient } from "@/functions/ai/modelClient";

import type { ExerciseGenerator } from "./ExerciseGenerator";
import { buildSystemPrompt, buildUserPrompt } from "./exercisePrompts";

/** Enough for a passage with its options in Hindi, at about one token a character. */
const MAX_TOKENS_PER_ITEM = 650;
const TEMPERATURE = 0.7;

export function createModelExerciseGenerator(modelClient: ModelClient): ExerciseGenerator {
  return {
    async generateDrafts(request) {
      const { type, pendingItems, deadline, signal } = request;
      const timeoutMs = deadline - Date.now();
      if (timeoutMs <= 0) throw new AppError("timeout");

      // As metadata, the count constrains the model, yet a response with fewer items stays usable.
      const itemsSchema = z
        .array(getExerciseRules(type).draftSchema)
        .meta({ minItems: pendingItems.length, maxItems: pendingItems.length });
      const { items } = await modelClient.completeJson({
        schemaName: `${type}_items`,
        schema: z.object({ items: itemsSchema }),
        systemPrompt: buildSystemPrompt(request),
        turns: [{ role: "user", content: buildUserPrompt(request) }],
        temperature: TEMPERATURE,
        maxTokens: MAX_TOKENS_PER_ITEM * pendingItems.length,
        timeoutMs,
        signal,
      });
      return items;
    },
  };
}
