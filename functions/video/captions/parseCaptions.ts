import { readJson3Cues, readSubtitleCues } from "./captionFormats";
import { extractTextLines, joinTextLines } from "./captionText";
import { mergeSimultaneousCues, removeRollingLines } from "./repeatedLines";
import { MAX_CUE_LENGTH } from "../../../core/records/library";
import { truncateText } from "../../../core/text/characters";
import type { Cue } from "../../../core/video/cues";

/**
 * Parses WebVTT, SRT or YouTube's json3 into plain-text cues that are sorted and do not overlap.
 * A `source` in any other format has no cues.
 */
export async function parseCaptions(source: string): Promise<Cue[]> {
  const content = source.trim();
  const rawCues = content.startsWith("{")
    ? readJson3Cues(content)
    : await readSubtitleCues(content);
  const multilineCues = rawCues
    .map(({ start_ms, end_ms, text }) => ({ start_ms, end_ms, lines: extractTextLines(text) }))
    .filter(({ lines }) => lines.length > 0)
    .sort((a, b) => a.start_ms - b.start_ms);

  const cues = removeRollingLines(mergeSimultaneousCues(multilineCues));
  return cues.map(({ start_ms, end_ms, lines }, index) => ({
    start_ms,
    end_ms: Math.min(end_ms, cues.at(index + 1)?.start_ms ?? end_ms),
    text: truncateText(joinTextLines(lines), MAX_CUE_LENGTH),
  }));
}
