/** Returns a number from 0 inclusive to 1 exclusive, like `Math.random`. */
export type Random = () => number;

export function shuffleValues<T>(values: readonly T[], random: Random): T[] {
  return values
    .map((value) => ({ value, sortKey: random() }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({ value }) => value);
}

/** For values whose order is the answer: the result differs from it, unless all are equal. */
export function scrambleValues(values: readonly string[], random: Random): string[] {
  const shuffled = shuffleValues(values, random);
  const isUnchanged = shuffled.every((value, index) => value === values[index]);
  return isUnchanged ? [...values.slice(1), ...values.slice(0, 1)] : shuffled;
}
