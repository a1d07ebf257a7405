import type { GrammarPattern } from "../records/types";

type PatternCounts = Pick<GrammarPattern, "correct" | "wrong" | "last_seen">;

/** The share of wrong uses, damped so that a single mistake ranks below a repeated one. */
function calculateWeakness({ correct, wrong }: PatternCounts): number {
  return wrong / (correct + wrong + 1);
}

export function sortWeakestFirst<P extends PatternCounts>(patterns: readonly P[]): P[] {
  return [...patterns].sort(
    (a, b) =>
      calculateWeakness(b) - calculateWeakness(a) ||
      a.correct - b.correct ||
      b.last_seen - a.last_seen,
  );
}
