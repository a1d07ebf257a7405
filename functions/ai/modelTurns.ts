export type ModelTurn = { role: "user" | "assistant"; content: string };

const LEADING_USER_TURN: ModelTurn = { role: "user", content: "(The conversation begins.)" };

/** Many chat templates reject a history unless it starts with the user and strictly alternates. */
export function alternateTurns(turns: ModelTurn[]): ModelTurn[] {
  const mergedTurns: ModelTurn[] = [];
  for (const { role, content } of turns) {
    const previousTurn = mergedTurns.at(-1);
    if (previousTurn?.role === role) previousTurn.content += `\n${content}`;
    else mergedTurns.push({ role, content });
  }
  return mergedTurns[0]?.role === "user" ? mergedTurns : [LEADING_USER_TURN, ...mergedTurns];
}

/** Drops the older half of `turns`. The last turn is always kept. */
export function dropOldestTurns(turns: ModelTurn[]): ModelTurn[] {
  return turns.slice(Math.floor(turns.length / 2));
}
