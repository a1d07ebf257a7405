import type { ReactElement } from "react";

import type { LanguageCode } from "@/core/languages";

/** Each form renders its own scrolling body, with `languageField` in it, and its own footer. */
export type ImportFormProps = {
  lang: LanguageCode;
  languageField: ReactElement;
  onImported: (itemId: string) => void;
};
