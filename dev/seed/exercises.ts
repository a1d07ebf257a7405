import { randomUUID } from "node:crypto";

import { subDays } from "date-fns/subDays";

import type { ExerciseSource } from "@/core/contracts/exercises";
import { EXERCISE_TYPES, ITEMS_PER_SET } from "@/core/records/exercise";
import { createStandInExerciseGenerator } from "@/dev/exercises/standInExerciseGenerator";
import { generateExerciseSet } from "@/functions/exercises/generateExerciseSet";
import { queryRecords } from "@/functions/sync/recordQueries";
import { runRecordTransaction } from "@/functions/sync/recordTransaction";

type SeedAttempt = { daysAgo: number; missedIndexes: number[] };

/** `attempts` are listed oldest first. */
async function seedSet(
  userId: string,
  source: ExerciseSource,
  attempts: SeedAttempt[],
): Promise<void> {
  const types = EXERCISE_TYPES.filter((type) => type !== "starred");
  const { set_id } = await generateExerciseSet(createStandInExerciseGenerator(), userId, {
    source,
    types,
  });

  await runRecordTransaction(userId, (transaction) => {
    const getTime = ({ daysAgo }: SeedAttempt): number =>
      subDays(transaction.now, daysAgo).getTime();
    transaction.update("exerciseSets", set_id, { created_at: getTime(attempts[0]) });
    for (const attempt of attempts) {
      transaction.create("exerciseAttempts", randomUUID(), {
        set_id,
        correct: ITEMS_PER_SET - attempt.missedIndexes.length,
        total: ITEMS_PER_SET,
        misses: attempt.missedIndexes.map((index) => ({ index, response: "" })),
        finished_at: getTime(attempt),
      });
    }
  });
}

/** Adds finished sets. Needs four Spanish words, and uses a Spanish library item if there is one. */
export async function seedExercises(userId: string): Promise<void> {
  const wordsSource = { kind: "words", lang: "es" } as const;
  await seedSet(userId, wordsSource, [
    { daysAgo: 6, missedIndexes: [1, 3, 6, 8] },
    { daysAgo: 5, missedIndexes: [] },
  ]);
  await seedSet(userId, wordsSource, [{ daysAgo: 1, missedIndexes: [3, 6] }]);

  const items = await queryRecords(userId, "libraryItems");
  const item = items.find(({ lang, status }) => lang === "es" && status === "ready");
  if (item)
    await seedSet(userId, { kind: "item", id: item.id }, [
      { daysAgo: 3, missedIndexes: [0, 2, 5] },
    ]);
}
