/** After a longer gap, a repeated line was spoken again. */
const MAX_ROLLING_GAP_MS = 500;
/** Roll-up captions show at most four rows. */
const MAX_ROLLING_LINE_COUNT = 4;

type MultilineCue = { start_ms: number; end_ms: number; lines: string[] };

/** Merges cues with the same start, such as duplicates or two speakers. `cues` are sorted. */
export function mergeSimultaneousCues(cues: MultilineCue[]): MultilineCue[] {
  const mergedCues: MultilineCue[] = [];
  for (const cue of cues) {
    const previous = mergedCues.at(-1);
    if (previous?.start_ms === cue.start_ms) {
      previous.lines.push(...cue.lines.filter((line) => !previous.lines.includes(line)));
      previous.end_ms = Math.max(previous.end_ms, cue.end_ms);
    } else {
      mergedCues.push({ ...cue, lines: [...cue.lines] });
    }
  }
  return mergedCues;
}

/** Counts the leading lines of `cue` that are the trailing lines of `previous`. */
function countRepeatedLines(previous: MultilineCue | undefined, cue: MultilineCue): number {
  if (!previous || cue.start_ms - previous.end_ms > MAX_ROLLING_GAP_MS) return 0;
  const maxCount = Math.min(previous.lines.length, cue.lines.length, MAX_ROLLING_LINE_COUNT);
  for (let count = maxCount; count > 0; count--) {
    const trailingLines = previous.lines.slice(-count);
    if (trailingLines.every((line, index) => line === cue.lines[index])) return count;
  }
  return 0;
}

/** Removes the lines that rolling captions carry over from one cue to the next. */
export function removeRollingLines(cues: MultilineCue[]): MultilineCue[] {
  const repeatCounts = cues.map((cue, index) => countRepeatedLines(cues[index - 1], cue));
  const isRollingTrack = repeatCounts.some(
    (count, index) => count > 0 && count < cues[index].lines.length,
  );

  const remainingCues: MultilineCue[] = [];
  cues.forEach((cue, index) => {
    const previous = remainingCues.at(-1);
    const newLines = cue.lines.slice(repeatCounts[index]);
    if (newLines.length > 0) {
      remainingCues.push({ ...cue, lines: newLines });
    } else if (previous && (isRollingTrack || cue.start_ms < previous.end_ms)) {
      previous.end_ms = Math.max(previous.end_ms, cue.end_ms);
    } else {
      // In an ordinary track, consecutive cues with the same text were both spoken.
      remainingCues.push({ ...cue });
    }
  });
  return remainingCues;
}
