import { useState, type ReactElement } from "react";

import { FORMALITY_LABELS } from "@/core/formality";
import { LANGUAGES } from "@/core/languages";
import { LEVEL_LABELS } from "@/core/levels";
import { NATIVE_LANGUAGES } from "@/core/nativeLanguages";
import { FormalityList } from "@/src/components/conversations/FormalityList";
import { LanguageGrid } from "@/src/components/languages/LanguageGrid";
import { LevelList } from "@/src/components/languages/LevelList";
import { NativeLanguageList } from "@/src/components/languages/NativeLanguageList";
import { NavigationRow } from "@/src/components/ui/NavigationRow";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Sheet } from "@/src/components/ui/Sheet";
import { useProfile } from "@/src/hooks/useRecords";

import { useProfileUpdate, type ProfileFields } from "./useProfileUpdate";

export function LearningSettings(): ReactElement {
  const { native_lang, target_lang, level, default_formality } = useProfile();
  const updateProfile = useProfileUpdate();
  const [openTitle, setOpenTitle] = useState<string>();

  const closePicker = (): void => setOpenTitle(undefined);
  const saveChoice = (fields: ProfileFields): void => {
    closePicker();
    void updateProfile(fields);
  };

  const settings = [
    {
      title: "Target language",
      subtitle: "The one you're learning",
      value: LANGUAGES[target_lang].name,
      picker: (
        <LanguageGrid
          selectedLang={target_lang}
          onSelect={(choice) => saveChoice({ target_lang: choice })}
        />
      ),
    },
    {
      title: "Native language",
      subtitle: "For translations",
      value: NATIVE_LANGUAGES[native_lang].name,
      picker: (
        <NativeLanguageList
          selectedCode={native_lang}
          onSelect={(choice) => saveChoice({ native_lang: choice })}
        />
      ),
    },
    {
      title: "Level",
      subtitle: LEVEL_LABELS[level].title,
      value: level,
      picker: (
        <LevelList selectedLevel={level} onSelect={(choice) => saveChoice({ level: choice })} />
      ),
    },
    {
      title: "Default formality",
      subtitle: "For new conversations",
      value: FORMALITY_LABELS[default_formality],
      picker: (
        <FormalityList
          lang={target_lang}
          selectedFormality={default_formality}
          onSelect={(choice) => saveChoice({ default_formality: choice })}
        />
      ),
    },
  ];
  const openSetting = settings.find(({ title }) => title === openTitle);

  return (
    <>
      <RowGroup>
        {settings.map(({ title, subtitle, value }) => (
          <NavigationRow
            key={title}
            title={title}
            subtitle={subtitle}
            value={value}
            onPress={() => setOpenTitle(title)}
          />
        ))}
      </RowGroup>
      {openSetting && (
        <Sheet title={openSetting.title} onClose={closePicker}>
          {openSetting.picker}
        </Sheet>
      )}
    </>
  );
}
