// Soft hyphens, zero-width spaces, direction marks and the BOM. Joiners stay: they shape letters.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

/** Returns a tapped, typed or pasted term as it is stored and shown. Letter case is kept. */
export function cleanTerm(term: string): string {
  return term.replace(INVISIBLE_CHARACTERS, "").replace(/\s+/g, " ").trim().normalize("NFC");
}
