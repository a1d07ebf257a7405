import { useState, type ReactElement } from "react";

import { LANGUAGES, type LanguageCode } from "@/core/languages";
import { ITEM_KIND_LABELS, sortItemsByRecency } from "@/core/library/items";
import { formatCount } from "@/core/text/format";
import { LanguageField } from "@/src/components/languages/LanguageField";
import { ITEM_KIND_ICONS } from "@/src/components/library/itemKindIcons";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { RadioRow } from "@/src/components/ui/RadioRow";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { SectionTitle } from "@/src/components/ui/SectionTitle";
import { Sheet } from "@/src/components/ui/Sheet";
import { useRecords } from "@/src/hooks/useRecords";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

import type { SetOptions } from "./useSetOptions";

type SourceSectionProps = { options: SetOptions; onChange: () => void };

export function SourceSection({ options, onChange }: SourceSectionProps): ReactElement {
  const { lang, item: selectedItem, wordCount } = options;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const items = sortItemsByRecency(useRecords("libraryItems")).filter(
    ({ status }) => status === "ready",
  );
  const libraryHint =
    items.length > 0 ? "Choose from your library" : "Import one to your library first";

  const selectWords = (nextLang: LanguageCode): void => {
    options.selectWords(nextLang);
    onChange();
  };

  const selectItem = (itemId: string): void => {
    options.selectItem(itemId);
    setIsSheetOpen(false);
    onChange();
  };

  return (
    <>
      <SectionTitle>Practise from</SectionTitle>
      <RowGroup role="radiogroup" aria-label="Source">
        <RadioRow
          title="My words"
          subtitle={formatCount(wordCount, `${LANGUAGES[lang].name} word`)}
          leading={<IconBadge icon="layer-group" />}
          isSelected={!selectedItem}
          onPress={() => selectWords(lang)}
        />
        <RadioRow
          title="A lesson or document"
          subtitle={selectedItem?.title ?? libraryHint}
          subtitleLang={selectedItem?.lang}
          numberOfLines={2}
          leading={
            <IconBadge icon={selectedItem ? ITEM_KIND_ICONS[selectedItem.kind] : "book-open"} />
          }
          isSelected={selectedItem !== undefined}
          disabled={items.length === 0}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {!selectedItem && <LanguageField value={lang} onChange={selectWords} />}
      {isSheetOpen && (
        <Sheet title="Choose a lesson or document" hasRows onClose={() => setIsSheetOpen(false)}>
          {items.map((item) => (
            <ThemeProvider key={item.id} lang={item.lang}>
              <RadioRow
                title={item.title}
                titleLang={item.lang}
                subtitle={`${ITEM_KIND_LABELS[item.kind]} · ${LANGUAGES[item.lang].name}`}
                numberOfLines={2}
                leading={<IconBadge icon={ITEM_KIND_ICONS[item.kind]} />}
                isSelected={item.id === selectedItem?.id}
                onPress={() => selectItem(item.id)}
              />
            </ThemeProvider>
          ))}
        </Sheet>
      )}
    </>
  );
}
