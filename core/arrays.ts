/** Returns the value at `fraction` of the sorted `values`, or 0 if there are none. */
export function getQuantile(values: number[], fraction: number): number {
  return Float64Array.from(values).sort()[Math.floor((values.length - 1) * fraction)] ?? 0;
}

export function getMedian(values: number[]): number {
  return getQuantile(values, 0.5);
}

/** Returns the fraction of `items` that match, or 0 if there are none. */
export function getMatchRatio<T>(items: T[], isMatch: (item: T) => boolean): number {
  return items.filter(isMatch).length / Math.max(items.length, 1);
}

/** Splits `items` into runs, in order. An item that does not continue a run starts the next. */
export function groupConsecutive<T>(
  items: T[],
  continuesRun: (previous: T, item: T, run: T[]) => boolean,
): T[][] {
  const runs: T[][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && continuesRun(run[run.length - 1], item, run)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

export function getAdjacentPairs<T>(items: T[]): [T, T][] {
  return items.slice(1).map((item, index) => [items[index], item]);
}
