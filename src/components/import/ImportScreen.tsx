import { useState, type ComponentType, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ITEM_KIND_LABELS } from "@/core/library/items";
import { ITEM_KINDS, type ItemKind } from "@/core/records/library";
import { LanguageField } from "@/src/components/languages/LanguageField";
import { ITEM_KIND_ICONS } from "@/src/components/library/itemKindIcons";
import { Chip } from "@/src/components/ui/Chip";
import { Header } from "@/src/components/ui/Header";
import { OfflineBanner } from "@/src/components/ui/OfflineBanner";
import { Screen } from "@/src/components/ui/Screen";
import { useProfile } from "@/src/hooks/useRecords";
import type { ScreenProps } from "@/src/navigation/routes";
import { SCREEN_MARGIN } from "@/src/theme/metrics";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

import type { ImportFormProps } from "./ImportFormProps";
import { PdfImportForm } from "./pdf/PdfImportForm";
import { TextImportForm } from "./text/TextImportForm";
import { VideoImportForm } from "./video/VideoImportForm";

const IMPORT_FORMS: Record<ItemKind, ComponentType<ImportFormProps>> = {
  video: VideoImportForm,
  pdf: PdfImportForm,
  text: TextImportForm,
};

export function ImportScreen({ route }: ScreenProps<"Import">): ReactElement {
  const { target_lang } = useProfile();
  const [lang, setLang] = useState(target_lang);
  const [selectedKind, setSelectedKind] = useState(
    ITEM_KINDS.find((kind) => kind === route.params?.kind) ?? "video",
  );

  return (
    <ThemeProvider lang={lang}>
      <Screen>
        <Header title="Import" />
        <View style={styles.controls}>
          <View role="tablist" style={styles.tabs}>
            {ITEM_KINDS.map((kind) => (
              <Chip
                key={kind}
                role="tab"
                icon={ITEM_KIND_ICONS[kind]}
                label={ITEM_KIND_LABELS[kind]}
                isSelected={kind === selectedKind}
                onPress={() => setSelectedKind(kind)}
                style={styles.tab}
              />
            ))}
          </View>
          <OfflineBanner message="Importing needs a connection." />
        </View>
        {/* Every form stays mounted, so that switching tabs loses no input or upload. */}
        {ITEM_KINDS.map((kind) => {
          const ImportForm = IMPORT_FORMS[kind];
          return (
            <View key={kind} style={kind === selectedKind ? styles.form : styles.hiddenForm}>
              <ImportForm
                lang={lang}
                languageField={<LanguageField value={lang} onChange={setLang} />}
              />
            </View>
          );
        })}
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  tabs: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
  tab: { flexGrow: 1 },
  form: { flex: 1 },
  hiddenForm: { display: "none" },
});
