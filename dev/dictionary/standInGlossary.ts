import { SAMPLE_TEXT_GLOSSARY } from "@/dev/samples/glossary";
import conversationGlossary from "@/dev/seed/conversations/glossary.json";
import { TUTOR_GLOSSARY } from "@/dev/tutor/glossary";
import { SAMPLE_VIDEO_GLOSSARY } from "@/dev/video/glossary";

import commonWords from "./commonWords.json";
import { GlossaryIndex } from "./GlossaryIndex";

/** Every glossary of the dev entry, for example `standInGlossary.translateText(text, lang)`. */
export const standInGlossary = new GlossaryIndex([
  commonWords,
  TUTOR_GLOSSARY,
  conversationGlossary,
  SAMPLE_VIDEO_GLOSSARY,
  SAMPLE_TEXT_GLOSSARY,
]);
