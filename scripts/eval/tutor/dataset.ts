import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

import { languageCodeSchema } from "@/core/languages";

/** A sentence is correct if `references` holds only `text` itself. */
const correctionCaseSchema = z.object({
  lang: languageCodeSchema,
  text: z.string().min(1),
  references: z.array(z.string()).min(1),
});

/** One sentence in two registers, with the words that mark each. */
const registerCaseSchema = z.object({
  lang: languageCodeSchema,
  informal: z.string().min(1),
  formal: z.string().min(1),
  informal_markers: z.array(z.string()),
  formal_markers: z.array(z.string()),
});

export type CorrectionCase = z.infer<typeof correctionCaseSchema>;
type RegisterCase = z.infer<typeof registerCaseSchema>;
export type Dataset = { correctionCases: CorrectionCase[]; registerCases: RegisterCase[] };

function readJsonLines<T>(filePath: string, schema: z.ZodType<T>): T[] {
  const lines = readFileSync(filePath, "utf8").split("\n");
  return lines.flatMap((line, index) => {
    try {
      return line.trim() ? [schema.parse(JSON.parse(line.trim()))] : [];
    } catch (cause) {
      const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
      throw new Error(`Invalid case at ${filePath}:${index + 1}: ${reason}`, { cause });
    }
  });
}

function readCases<T>(directory: string, schema: z.ZodType<T>): T[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".jsonl"))
    .flatMap((fileName) => readJsonLines(path.join(directory, fileName), schema));
}

/** Reads `*.jsonl` and the optional `formality/*.jsonl` in `directory`. */
export function loadDataset(directory: string): Dataset {
  const correctionCases = readCases(directory, correctionCaseSchema);
  const registerCases = readCases(path.join(directory, "formality"), registerCaseSchema);
  if (correctionCases.length + registerCases.length === 0) {
    throw new Error(`No .jsonl cases found in directory ${directory}`);
  }
  return { correctionCases, registerCases };
}
