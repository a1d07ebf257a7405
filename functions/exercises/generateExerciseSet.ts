import { randomUUID } from "node:crypto";

import type { ContractOutput } from "@/core/contracts/contract";
import { generateExercisesContract, type ExerciseRequest } from "@/core/contracts/exercises";
import { AppError } from "@/core/errors";
import { deriveProfileId } from "@/core/records/ids";
import { runWithAllowance } from "@/functions/ai/allowance";
import { loadRecord } from "@/functions/sync/recordQueries";
import { runRecordTransaction } from "@/functions/sync/recordTransaction";

import type { ExerciseGenerator } from "./ExerciseGenerator";
import { generateItems } from "./generateItems";
import { loadSourceMaterial } from "./loadSourceMaterial";

/** Ends before the function's own timeout, which leaves time to store the set. */
const GENERATION_TIMEOUT_MS = (generateExercisesContract.timeoutSeconds - 20) * 1000;

/** Stores a new set. It counts as one call of the AI allowance, however many requests it takes. */
export async function generateExerciseSet(
  generator: ExerciseGenerator,
  userId: string,
  request: ExerciseRequest,
  onProgress?: (readyCount: number) => void,
): Promise<ContractOutput<typeof generateExercisesContract>> {
  const deadline = Date.now() + GENERATION_TIMEOUT_MS;
  const { source } = request;
  const types = [...new Set(request.types)];
  const [profile, material] = await Promise.all([
    loadRecord(userId, "profiles", deriveProfileId(userId)),
    loadSourceMaterial(userId, source),
  ]);
  if (!profile) throw new AppError("not_found");
  if (types.includes("starred") && material.starredWords.length === 0) {
    throw new AppError("no_starred_words");
  }

  const context = { material, nativeLang: profile.native_lang, level: profile.level, deadline };
  const items = await runWithAllowance(userId, () =>
    generateItems(generator, context, types, onProgress),
  );

  const setId = randomUUID();
  const records = await runRecordTransaction(userId, (transaction) =>
    transaction.create("exerciseSets", setId, {
      lang: material.lang,
      source_kind: source.kind,
      source_id: source.kind === "words" ? null : source.id,
      types,
      items: JSON.stringify(items),
      created_at: transaction.now,
    }),
  );
  return { set_id: setId, records };
}
