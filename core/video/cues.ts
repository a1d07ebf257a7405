import type { z } from "zod";

import { transcriptCueFieldsSchema } from "../records/library";

/**
 * Over three hours of speech. An item and its cues are one Firestore commit, which stays under the
 * limit of 10 MiB only because `firestore.indexes.json` exempts most of their fields from indexing.
 */
export const MAX_CUE_COUNT = 5000;

export const cueSchema = transcriptCueFieldsSchema.pick({
  start_ms: true,
  end_ms: true,
  text: true,
});

export type Cue = z.infer<typeof cueSchema>;

/**
 * Returns the index of the last cue that starts at or before `timeMs`, or 0 before the first cue.
 * Exactly one cue is current, also in a gap or an overlap. `cues` are sorted by `start_ms`.
 */
export function findCueIndex(cues: readonly Cue[], timeMs: number): number {
  let low = 0;
  let high = cues.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (cues[middle].start_ms <= timeMs) low = middle;
    else high = middle - 1;
  }
  return low;
}
