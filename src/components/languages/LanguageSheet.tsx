import type { ReactElement } from "react";

import type { LanguageCode } from "@/core/languages";
import { Sheet } from "@/src/components/ui/Sheet";

import { LanguageGrid } from "./LanguageGrid";

type LanguageSheetProps = {
  selectedLang: LanguageCode;
  onSelect: (lang: LanguageCode) => void;
  onClose: () => void;
};

export function LanguageSheet({
  selectedLang,
  onSelect,
  onClose,
}: LanguageSheetProps): ReactElement {
  return (
    <Sheet title="Choose a language" onClose={onClose}>
      <LanguageGrid
        selectedLang={selectedLang}
        onSelect={(lang) => {
          onSelect(lang);
          onClose();
        }}
      />
    </Sheet>
  );
}
