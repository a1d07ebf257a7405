import { buildItem } from "@/core/exercises/buildItem";
import type { ExerciseItem, ItemDraft } from "@/core/exercises/items";
import type { ItemPlan, SourceMaterial } from "@/core/exercises/planItems";
import type { ExerciseType } from "@/core/records/exercise";
import type { DraftRequest, ExerciseGenerator } from "@/functions/exercises/ExerciseGenerator";

import { DRAFT_WRITERS, type DraftWriter } from "./draftWriters";
import { listUsages } from "./usages";

type Candidate<T extends ExerciseType> = { draft: ItemDraft<T>; item: ExerciseItem };

/** Returns the first draft that passes the checks and is new, or else the first that passes. */
async function selectCandidate<T extends ExerciseType>(
  type: T,
  plan: ItemPlan,
  material: SourceMaterial,
  acceptedItems: ExerciseItem[],
): Promise<Candidate<T>> {
  const { lang } = material;
  const usages = await listUsages(plan, material);
  const writeDrafts: DraftWriter<T> = DRAFT_WRITERS[type];
  const buildOptions = { lang, word: plan.word, acceptedItems, random: Math.random };

  let duplicate: Candidate<T> | undefined;
  for (const usage of usages) {
    for (const draft of await writeDrafts(usage, { lang, plan, usages })) {
      const { item, defect } = buildItem(type, draft, buildOptions);
      if (!item) continue;
      if (defect !== "duplicate_item") return { draft, item };
      duplicate ??= { draft, item };
    }
  }
  if (!duplicate) throw new Error(`No valid draft for type=${type}, lang=${lang}`);
  return duplicate;
}

async function generateDrafts<T extends ExerciseType>({
  type,
  pendingItems,
  material,
  acceptedItems,
}: DraftRequest<T>): Promise<ItemDraft<T>[]> {
  const items = [...acceptedItems];
  const drafts: ItemDraft<T>[] = [];
  for (const plan of pendingItems) {
    const { draft, item } = await selectCandidate(type, plan, material, items);
    items.push(item);
    drafts.push(draft);
  }
  return drafts;
}

/** Makes items mechanically from the source. Its questions are English and ignore the level. */
export function createStandInExerciseGenerator(): ExerciseGenerator {
  return { generateDrafts };
}
