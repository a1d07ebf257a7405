import { computeFScore, sumEditCounts } from "./editScores";
import type { Measurement } from "./evaluateTutor";

const NO_DATA = "-";

function formatShare(values: (boolean | undefined)[]): string {
  const outcomes = values.filter((value) => value !== undefined);
  if (outcomes.length === 0) return NO_DATA;
  const percentage = Math.round((100 * outcomes.filter(Boolean).length) / outcomes.length);
  return `${percentage}% of ${outcomes.length}`;
}

function formatMedian(values: (number | undefined)[]): string {
  const durations = values
    .filter((value) => value !== undefined)
    .sort((first, second) => first - second);
  if (durations.length === 0) return NO_DATA;
  return `${Math.round(durations[Math.floor(durations.length / 2)])} ms`;
}

/** Returns one row of the report, keyed by column heading. */
export function summarizeMeasurements(measurements: Measurement[]): Record<string, string> {
  const getValues = <Key extends keyof Measurement>(key: Key): Measurement[Key][] =>
    measurements.map((measurement) => measurement[key]);
  const editCounts = getValues("editCounts").filter((counts) => counts !== undefined);
  const fScore = 100 * computeFScore(sumEditCounts(editCounts));

  return {
    "F0.5": editCounts.length > 0 ? fScore.toFixed(1) : NO_DATA,
    "correct changed": formatShare(getValues("isCorrectSentenceChanged")),
    "register kept": formatShare(getValues("isRegisterKept")),
    "reply register": formatShare(getValues("isReplyInRegister")),
    analysis: formatMedian(getValues("analysisMs")),
    "first word": formatMedian(getValues("firstWordMs")),
    failed: formatShare(getValues("hasFailed").map(Boolean)),
  };
}
