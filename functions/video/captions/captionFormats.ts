import { z } from "zod";

import { AppError } from "../../../core/errors";
import { parseJson } from "../../../core/parseJson";
import { MAX_CUE_COUNT, type Cue } from "../../../core/video/cues";

const DEFAULT_EVENT_DURATION_MS = 3000;
/** Rolling captions take about ten lines of a file for each cue that remains. */
const MAX_LINE_COUNT = MAX_CUE_COUNT * 12;
/** Automatic captions take two events for each cue. */
const MAX_EVENT_COUNT = MAX_CUE_COUNT * 3;

/** A timing line, with the cue number before it and the settings after it. */
const CUE_HEADER_PATTERN = /^(?:\d+\n)?([\d:.,]+)[\t ]*-->[\t ]*([\d:.,]+).*/gm;
/** Blank lines after a timing line, unless a comment or another cue follows them. */
const BLANK_LINES_BEFORE_TEXT_PATTERN = /^([\d:.,\t ]+-->.*)\n{2,}(?!\n|NOTE|(?:.*\n)?.*-->)/gm;

const json3Schema = z.object({
  events: z.array(
    z.object({
      tStartMs: z.int32().nonnegative().default(0),
      dDurationMs: z.int32().nonnegative().optional(),
      segs: z.array(z.object({ utf8: z.string().default("") })).default([]),
    }),
  ),
});

/** Reads YouTube's json3 format. */
export function readJson3Cues(source: string): Cue[] {
  const events = parseJson(source, json3Schema)?.events ?? [];
  if (events.length > MAX_EVENT_COUNT) throw new AppError("video_captions_too_large");
  return events.map(({ tStartMs, dDurationMs, segs }) => ({
    start_ms: tStartMs,
    end_ms: tStartMs + (dDurationMs || DEFAULT_EVENT_DURATION_MS),
    text: segs.map(({ utf8 }) => utf8).join(""),
  }));
}

/** Repairs stray spaces and missing or extra blank lines, for which the parser drops cues. */
function normalizeLayout(source: string): string {
  const lines = source.split(/\r{0,2}\n|\r/);
  if (lines.length > MAX_LINE_COUNT) throw new AppError("video_captions_too_large");
  return lines
    .map((line) => line.trim())
    .join("\n")
    .replace(BLANK_LINES_BEFORE_TEXT_PATTERN, "$1\n")
    .replace(CUE_HEADER_PATTERN, "\n$1 --> $2");
}

/** Reads SRT and WebVTT. */
export async function readSubtitleCues(source: string): Promise<Cue[]> {
  const { parseText } = await import("media-captions");
  // The SRT parser accepts both timestamp styles and skips WebVTT's header, notes and styles.
  const { cues } = await parseText(normalizeLayout(source), { type: "srt" });
  return cues.map(({ startTime, endTime, text }) => ({
    start_ms: Math.round(startTime * 1000),
    end_ms: Math.round(endTime * 1000),
    text,
  }));
}
