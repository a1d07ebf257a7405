// Usage: npm run eval:tutor -- <directory>. Scores the model that the AI_* settings name.
import { existsSync } from "node:fs";

import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";
import { AppError } from "@/core/errors";
import { LANGUAGE_CODES } from "@/core/languages";
import { createModelClient } from "@/functions/ai/modelClient";
import { createServerConnection } from "@/functions/ai/serverConnection";
import { createModelTutor } from "@/functions/tutor/modelTutor";

import { loadDataset } from "./dataset";
import { evaluateLanguage, type Measurement } from "./evaluateTutor";
import { summarizeMeasurements } from "./summary";

const CONNECTION_TIMEOUT_MS = 10_000;

/** Fails at once on a wrong address or key, which would otherwise fail every case in turn. */
async function checkConnection(): Promise<void> {
  const { client, model } = await createServerConnection("AI");
  await client.models.list({ timeout: CONNECTION_TIMEOUT_MS }).catch((cause: Error) => {
    throw new Error(`GET /models failed; check AI_BASE_URL and AI_API_KEY: ${cause.message}`);
  });
  console.log(`Model: ${model}`);
}

async function runEvaluation(directory: string | undefined): Promise<void> {
  if (!directory) throw new Error("Usage: npm run eval:tutor -- <directory>");
  if (existsSync(".env")) process.loadEnvFile(".env");
  const dataset = loadDataset(directory);
  await checkConnection();

  const tutor = createModelTutor(createModelClient());
  const allMeasurements: Measurement[] = [];
  const rows: Record<string, Record<string, string>> = {};
  for (const lang of LANGUAGE_CODES) {
    const measurements = await evaluateLanguage(tutor, dataset, lang);
    if (measurements.length === 0) continue;
    console.log(`${lang}: ${measurements.length} requests`);
    allMeasurements.push(...measurements);
    rows[lang] = summarizeMeasurements(measurements);
  }
  console.table({ ...rows, all: summarizeMeasurements(allMeasurements) });
}

runEvaluation(process.argv.at(2)).catch((error: Error) => {
  console.error(error instanceof AppError ? getErrorMessage(error) : error.message);
  process.exitCode = 1;
});
