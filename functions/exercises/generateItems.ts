import PQueue from "p-queue";

import { AppError, getErrorCode } from "@/core/errors";
import { buildItem, type BuildResult } from "@/core/exercises/buildItem";
import type { ExerciseItem, ItemDraft } from "@/core/exercises/items";
import { planItems, type ItemPlan } from "@/core/exercises/planItems";
import type { ExerciseType } from "@/core/records/exercise";

import type {
  DraftRequest,
  ExerciseGenerator,
  GenerationContext,
  PendingItem,
} from "./ExerciseGenerator";

/** A batch's prompt and response together fit a context window of 4,096 tokens. */
const BATCH_SIZE = 3;
const MAX_ATTEMPT_COUNT = 4;
/** After this many attempts, an item may repeat another or leave its word untested. */
const STRICT_ATTEMPT_COUNT = 2;
const MAX_CONCURRENT_REQUEST_COUNT = 4;

/** An unreadable response yields no drafts, so that its items are asked for again. */
async function requestDrafts(
  generator: ExerciseGenerator,
  request: DraftRequest,
): Promise<ItemDraft<ExerciseType>[]> {
  try {
    return await generator.generateDrafts(request);
  } catch (error) {
    if (getErrorCode(error) === "ai_invalid_response") return [];
    throw error;
  }
}

/** Batches run one after another, so that each can avoid the items of those before it. */
async function* generateItemsOfType(
  generator: ExerciseGenerator,
  context: GenerationContext,
  type: ExerciseType,
  plans: ItemPlan[],
): AsyncGenerator<{ index: number; item: ExerciseItem }> {
  const { lang } = context.material;
  const backlog: PendingItem[] = plans.map((plan) => ({ ...plan, defects: [] }));
  const acceptedItems: ExerciseItem[] = [];

  while (backlog.length > 0) {
    const pendingItems = backlog.splice(0, BATCH_SIZE);
    const drafts = await requestDrafts(generator, {
      ...context,
      type,
      pendingItems,
      acceptedItems,
    });

    for (const [batchIndex, pendingItem] of pendingItems.entries()) {
      const { index, word, defects } = pendingItem;
      const draft = drafts.at(batchIndex);
      const { item, defect }: BuildResult = draft
        ? buildItem(type, draft, { lang, word, acceptedItems, random: Math.random })
        : { defect: "invalid_fields" };
      const attemptCount = defects.length + 1;

      if (item && (!defect || attemptCount > STRICT_ATTEMPT_COUNT)) {
        acceptedItems.push(item);
        yield { index, item };
      } else if (defect && attemptCount < MAX_ATTEMPT_COUNT) {
        backlog.push({ ...pendingItem, defects: [...defects, defect] });
      } else {
        throw new AppError("ai_invalid_response", { type, defects: [...defects, defect].join() });
      }
    }
  }
}

/** Returns the checked items of a whole set, or rejects with `ai_invalid_response`. */
export async function generateItems(
  generator: ExerciseGenerator,
  context: GenerationContext,
  types: ExerciseType[],
  onProgress?: (readyCount: number) => void,
): Promise<ExerciseItem[]> {
  const plans = planItems(types, context.material);
  const results: { index: number; item: ExerciseItem }[] = [];
  const controller = new AbortController();
  const taskContext = { ...context, signal: controller.signal };
  const tasks = types.map((type) => async () => {
    const plansOfType = plans.filter((plan) => plan.type === type);
    for await (const result of generateItemsOfType(generator, taskContext, type, plansOfType)) {
      results.push(result);
      onProgress?.(results.length);
    }
  });

  const queue = new PQueue({ concurrency: MAX_CONCURRENT_REQUEST_COUNT });
  try {
    await queue.addAll(tasks);
  } catch (error) {
    queue.clear();
    controller.abort();
    throw error;
  }
  return results.sort((a, b) => a.index - b.index).map(({ item }) => item);
}
