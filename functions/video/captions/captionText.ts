import { decodeHTMLStrict } from "entities";

import { UNSPACED_CHARACTER } from "../../../core/writingSystems";

const LINE_BREAK_PATTERN = /\n|<br ?\/?>|\\N/gi;
const RUBY_READING_PATTERN = /<r[tp](?:\.[^<>]*)?>[^<]*(?:<\/r[tp]>)?/gi;
// Only known tags are markup: captions also put speech in angle brackets.
const STYLE_TAG_PATTERN = /<\/?(?:[bcisu]|em|strong|ruby|rb)(?:\.[^<>\s]*)?>/gi;
const ANNOTATED_TAG_PATTERN = /<\/?(?:v|lang|font|span)(?:[.\s][^<>]*)?>/gi;
const TIMESTAMP_TAG_PATTERN = /<\d+:[\d:]+\.\d+>/g;
/** SubStation overrides such as `{\an8}`, which are common in SRT files. */
const OVERRIDE_TAG_PATTERN = /\{\\[^{}]*\}/g;
/** Controls, lone surrogates, zero-width spaces and direction marks. Joiners belong to words. */
const INVISIBLE_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}\u200B\u200E\u200F\u202A-\u202E]/gu;

const UNSPACED_LINE_BREAK_PATTERN = new RegExp(
  `(?<=${UNSPACED_CHARACTER.source})\n(?=${UNSPACED_CHARACTER.source})`,
  "gu",
);

function cleanLine(line: string): string {
  return line
    .replaceAll("\t", " ")
    .replace(INVISIBLE_CHARACTER_PATTERN, "")
    .replace(/\s+/g, " ")
    .trim()
    .normalize();
}

/** Returns the non-empty lines of a cue as plain text. */
export function extractTextLines(markup: string): string[] {
  // Some sites escape text that was already escaped.
  return decodeHTMLStrict(decodeHTMLStrict(markup))
    .replace(RUBY_READING_PATTERN, "")
    .replace(STYLE_TAG_PATTERN, "")
    .replace(ANNOTATED_TAG_PATTERN, "")
    .replace(TIMESTAMP_TAG_PATTERN, "")
    .replace(OVERRIDE_TAG_PATTERN, "")
    .split(LINE_BREAK_PATTERN)
    .map(cleanLine)
    .filter((line) => line !== "");
}

/** Joins lines with a space, except between Chinese or Japanese characters. */
export function joinTextLines(lines: string[]): string {
  return lines.join("\n").replace(UNSPACED_LINE_BREAK_PATTERN, "").replaceAll("\n", " ");
}
