import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { isUnspacedLanguage, supportsVerticalText, type LanguageCode } from "@/core/languages";
import type { ReaderSettings } from "@/core/reader/settings";
import { FONT_SIZE } from "@/core/records/library";
import { ListRow } from "@/src/components/ui/ListRow";
import { Sheet } from "@/src/components/ui/Sheet";
import { Stepper } from "@/src/components/ui/Stepper";
import { SwitchRow } from "@/src/components/ui/SwitchRow";

import { ThemePicker } from "./ThemePicker";

const READING_LABELS = { ja: "Furigana", zh: "Pinyin" };

type SettingsSheetProps = {
  lang: LanguageCode;
  settings: ReaderSettings;
  onChange: (changes: Partial<ReaderSettings>) => void;
  onClose: () => void;
};

export function SettingsSheet({
  lang,
  settings,
  onChange,
  onClose,
}: SettingsSheetProps): ReactElement {
  return (
    <Sheet title="Reader settings" hasRows hasScrim={false} onClose={onClose}>
      <ThemePicker selectedTheme={settings.theme} onSelect={(theme) => onChange({ theme })} />
      <ListRow
        title="Font size"
        style={styles.stepperRow}
        trailing={
          <Stepper
            name="font size"
            value={settings.font_size}
            valueLabel={`${settings.font_size} pt`}
            min={FONT_SIZE.min}
            max={FONT_SIZE.max}
            step={FONT_SIZE.step}
            onValueChange={(font_size) => onChange({ font_size })}
          />
        }
      />
      {supportsVerticalText(lang) && (
        <SwitchRow
          title="Vertical text"
          value={settings.vertical}
          onValueChange={(vertical) => onChange({ vertical })}
        />
      )}
      {isUnspacedLanguage(lang) && (
        <SwitchRow
          title={READING_LABELS[lang]}
          value={settings.show_readings}
          onValueChange={(show_readings) => onChange({ show_readings })}
        />
      )}
      <SwitchRow
        title="Mark saved words"
        value={settings.mark_saved_words}
        onValueChange={(mark_saved_words) => onChange({ mark_saved_words })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepperRow: { paddingVertical: 4 },
});
