import type { Message } from "@/core/records/types";

export type PatternCorrections = {
  /** Null for the fixes outside the pattern list, such as spelling and word choice. */
  patternKey: string | null;
  label: string;
  corrections: { turn: Message; explanations: string[] }[];
};

type Recap = {
  turnCount: number;
  correctTurnCount: number;
  correctedTurnCount: number;
  /** The most often corrected pattern first, and the fixes without a pattern last. */
  patterns: PatternCorrections[];
};

function groupCorrections(correctedTurns: Message[]): PatternCorrections[] {
  const groups = new Map<string | null, PatternCorrections>();
  for (const turn of correctedTurns) {
    const patternKeys = turn.fixes.length > 0 ? turn.fixes.map((fix) => fix.pattern_key) : [null];
    for (const patternKey of new Set(patternKeys)) {
      const fixes = turn.fixes.filter((fix) => fix.pattern_key === patternKey);
      const label = patternKey === null ? "Spelling and word choice" : fixes[0].label;
      const group = groups.get(patternKey) ?? { patternKey, label, corrections: [] };
      group.corrections.push({ turn, explanations: fixes.map((fix) => fix.explanation) });
      groups.set(patternKey, group);
    }
  }
  return [...groups.values()];
}

function getSortWeight({ patternKey, corrections }: PatternCorrections): number {
  return patternKey === null ? 0 : corrections.length;
}

export function buildRecap(sortedMessages: readonly Message[]): Recap {
  const turns = sortedMessages.filter(({ role, status }) => role === "user" && status === "sent");
  const correctedTurns = turns.filter(({ verdict }) => verdict === "corrected");
  return {
    turnCount: turns.length,
    correctTurnCount: turns.filter(({ verdict }) => verdict === "correct").length,
    correctedTurnCount: correctedTurns.length,
    patterns: groupCorrections(correctedTurns).sort((a, b) => getSortWeight(b) - getSortWeight(a)),
  };
}
