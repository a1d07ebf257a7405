import type { ReactElement } from "react";

import { FORMALITIES, FORMALITY_LABELS, type Formality } from "@/core/formality";
import type { LanguageCode } from "@/core/languages";
import { getRegister } from "@/core/tutor/grammar";
import { RadioRow } from "@/src/components/ui/RadioRow";
import { RowGroup } from "@/src/components/ui/RowGroup";

type FormalityListProps = {
  lang: LanguageCode;
  selectedFormality: Formality;
  /** Set outside a sheet. */
  isOnCanvas?: boolean;
  onSelect: (formality: Formality) => void;
};

/** Shows each formality by an example in `lang`. */
export function FormalityList({
  lang,
  selectedFormality,
  isOnCanvas,
  onSelect,
}: FormalityListProps): ReactElement {
  return (
    <RowGroup role="radiogroup" aria-label="Formality" isOutlined={!isOnCanvas}>
      {FORMALITIES.map((formality) => (
        <RadioRow
          key={formality}
          title={FORMALITY_LABELS[formality]}
          subtitle={getRegister(lang, formality).example}
          subtitleLang={lang}
          isSelected={formality === selectedFormality}
          onPress={() => onSelect(formality)}
        />
      ))}
    </RowGroup>
  );
}
