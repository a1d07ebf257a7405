import { SAMPLE_TEXT_GLOSSARY } from "@/dev/samples/glossary";

import commonWords from "./commonWords.json";
import { GlossaryIndex } from "./GlossaryIndex";

/** Every glossary of the dev entry, for example `standInGlossary.translateText(text, lang)`. */
export const standInGlossary = new GlossaryIndex([commonWords, SAMPLE_TEXT_GLOSSARY]);
