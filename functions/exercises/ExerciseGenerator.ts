import type { ItemDefect } from "@/core/exercises/ExerciseRules";
import type { ExerciseItem, ItemDraft } from "@/core/exercises/items";
import type { ItemPlan, SourceMaterial } from "@/core/exercises/planItems";
import type { Level } from "@/core/levels";
import type { ExerciseType } from "@/core/records/exercise";

export type GenerationContext = {
  material: SourceMaterial;
  nativeLang: string;
  level: Level;
  /** Epoch milliseconds by which the whole set must be generated. */
  deadline: number;
  /** Aborted once the set has failed, so that no request outlives the function call. */
  signal?: AbortSignal;
};

/** `defects` says why each earlier draft of the item was rejected, oldest first. */
export type PendingItem = ItemPlan & { defects: ItemDefect[] };

export type DraftRequest<T extends ExerciseType = ExerciseType> = GenerationContext & {
  type: T;
  pendingItems: PendingItem[];
  /** The set's items of this type so far, which the drafts must not repeat. */
  acceptedItems: ExerciseItem[];
};

/** Writes exercise drafts. The caller checks them, and asks again for those that fail. */
export type ExerciseGenerator = {
  /** Returns one draft for each of `pendingItems`, in order. */
  generateDrafts<T extends ExerciseType>(request: DraftRequest<T>): Promise<ItemDraft<T>[]>;
};
