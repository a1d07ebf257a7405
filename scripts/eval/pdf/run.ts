// Usage: npm run eval:pdf -- <directory> [--output <directory>]
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import { z } from "zod";

import { getErrorCode, type ErrorCode } from "@/core/errors";
import { languageCodeSchema } from "@/core/languages";
import { formatPercent } from "@/core/text/format";
import { extractPdfPages } from "@/functions/pdf/extractPdfPages";

const MIN_PHRASE_RATIO = 0.95;

const FAILURE_OUTCOMES: Partial<Record<ErrorCode, string>> = {
  pdf_no_text: "no-text",
  pdf_password: "password",
};

const manifestEntrySchema = z.object({
  file: z.string(),
  lang: languageCodeSchema,
  pages: z.int(),
  outcome: z.enum(["ready", "no-text", "password"]),
  phrases: z.array(z.object({ page: z.int().positive(), text: z.string() })),
});

type ManifestEntry = z.infer<typeof manifestEntrySchema>;
type Extraction = { outcome: string; pageTexts: string[] };
type Score = { isOutcomeCorrect: boolean; foundCount: number };

async function extractFile(directory: string, entry: ManifestEntry): Promise<Extraction> {
  const bytes = await readFile(path.join(directory, entry.file));
  try {
    return { outcome: "ready", pageTexts: await extractPdfPages(bytes, entry.lang) };
  } catch (error) {
    return { outcome: FAILURE_OUTCOMES[getErrorCode(error)] ?? String(error), pageTexts: [] };
  }
}

function reportFile(entry: ManifestEntry, { outcome, pageTexts }: Extraction): Score {
  const isOutcomeCorrect =
    outcome === entry.outcome && (outcome !== "ready" || pageTexts.length === entry.pages);
  const missingPhrases = entry.phrases.filter(
    ({ page, text }) => !pageTexts[page - 1]?.includes(text.normalize("NFC")),
  );
  const foundCount = entry.phrases.length - missingPhrases.length;

  console.log(
    `${entry.file.padEnd(32)} ${outcome.padEnd(9)} ${foundCount}/${entry.phrases.length}`,
  );
  if (!isOutcomeCorrect) console.log(`  expected ${entry.outcome} with ${entry.pages} pages`);
  for (const { page, text } of missingPhrases) console.log(`  missing on page ${page}: ${text}`);
  return { isOutcomeCorrect, foundCount };
}

async function writePageTexts(filePath: string, pageTexts: string[]): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(
    filePath,
    pageTexts.map((text, index) => `--- page ${index + 1} ---\n${text}\n`),
  );
}

async function runEvaluation(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { output: { type: "string" } },
  });
  const [directory] = positionals;
  if (!directory) throw new Error("Usage: npm run eval:pdf -- <directory> [--output <directory>]");

  const manifest = await readFile(path.join(directory, "manifest.json"), "utf8");
  const entries = z.array(manifestEntrySchema).parse(JSON.parse(manifest));
  const scores: Score[] = [];
  for (const entry of entries) {
    const extraction = await extractFile(directory, entry);
    scores.push(reportFile(entry, extraction));
    if (values.output) {
      await writePageTexts(path.join(values.output, `${entry.file}.txt`), extraction.pageTexts);
    }
  }

  const correctCount = scores.filter((score) => score.isOutcomeCorrect).length;
  const foundCount = scores.reduce((count, score) => count + score.foundCount, 0);
  const phraseCount = entries.flatMap((entry) => entry.phrases).length;
  const phraseRatio = phraseCount === 0 ? 1 : foundCount / phraseCount;
  console.log(`\nOutcomes: ${correctCount}/${entries.length}`);
  console.log(`Phrases: ${foundCount}/${phraseCount} (${formatPercent(phraseRatio)})`);
  if (correctCount < entries.length || phraseRatio < MIN_PHRASE_RATIO) process.exitCode = 1;
}

runEvaluation().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
