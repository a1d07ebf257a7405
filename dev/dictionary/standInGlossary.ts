import { GlossaryIndex } from "./GlossaryIndex";

/** Every glossary of the dev entry, for example `standInGlossary.translateText(text, lang)`. */
export const standInGlossary = new GlossaryIndex([]);
