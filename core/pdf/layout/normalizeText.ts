import { UNSPACED_CHARACTER } from "../../writingSystems";

/** Ligatures, Kangxi radicals, and Arabic and vertical presentation forms. */
const PRESENTATION_FORMS = /[\u2E80-\u2FDF\uFB00-\uFDFF\uFE10-\uFE18\uFE31-\uFE48\uFE70-\uFEFC]/g;

/** Control codes, glyphs without a Unicode mapping, and direction marks. */
const UNREADABLE_CHARACTERS =
  /[\p{Cc}\p{Co}\p{Cs}\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF\uFFFC-\uFFFF]/gu;

/** Symbol fonts map their bullets to private-use code points. */
const SYMBOL_BULLET = /^\s*[\uF000-\uF0FF](?=\s)/;

/** A soft hyphen matters only at the end of a line, where a drawn hyphen may follow it. */
const DRAWN_SOFT_HYPHEN = /\u00AD[-\u2010]?\s*$/;
const INNER_SOFT_HYPHEN = /\u00AD(?!$)/g;

/** Justified Arabic stretches its words with tatweels. */
const INNER_TATWEEL = /\u0640+(?=\p{L})/gu;

const DOT_LEADER = /(?: ?[.·]){5,}/g;

const SPACE_IN_UNSPACED_TEXT = new RegExp(
  `(?<=${UNSPACED_CHARACTER.source}) (?=${UNSPACED_CHARACTER.source})`,
  "gu",
);

/** Replaces what only concerns print with the characters that a learner would type. */
export function normalizeLineText(text: string): string {
  return text
    .replace(SYMBOL_BULLET, "•")
    .replace(UNREADABLE_CHARACTERS, "")
    .replace(PRESENTATION_FORMS, (character) => character.normalize("NFKC"))
    .replace(DRAWN_SOFT_HYPHEN, "\u00AD")
    .replace(INNER_SOFT_HYPHEN, "")
    .replace(INNER_TATWEEL, "")
    .replace(DOT_LEADER, " … ")
    .replace(/ {2,}/g, " ")
    .replace(SPACE_IN_UNSPACED_TEXT, "")
    .normalize("NFC")
    .trim();
}
