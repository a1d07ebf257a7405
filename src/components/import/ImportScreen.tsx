import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { ITEM_KIND_LABELS } from "@/core/library/items";
import { ITEM_KINDS, type ItemKind } from "@/core/records/library";
import { LanguageField } from "@/src/components/languages/LanguageField";
import { ITEM_KIND_ICONS } from "@/src/components/library/itemKindIcons";
import { Chip } from "@/src/components/ui/Chip";
import { DiscardGuard } from "@/src/components/ui/DiscardGuard";
import { Header } from "@/src/components/ui/Header";
import { OfflineBanner } from "@/src/components/ui/OfflineBanner";
import { Screen } from "@/src/components/ui/Screen";
import { useProfile } from "@/src/hooks/useRecords";
import { useToast } from "@/src/hooks/useToast";
import type { ScreenProps } from "@/src/navigation/routes";
import { SCREEN_MARGIN } from "@/src/theme/metrics";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

import { PdfImportForm } from "./pdf/PdfImportForm";
import { TextImportForm } from "./text/TextImportForm";
import { useTextImportForm } from "./text/useTextImportForm";
import { VideoImportForm } from "./video/VideoImportForm";

function hasContent(text: string): boolean {
  return text.trim() !== "";
}

export function ImportScreen({ route, navigation }: ScreenProps<"Import">): ReactElement {
  const { target_lang } = useProfile();
  const { showToast } = useToast();
  const [lang, setLang] = useState(target_lang);
  const [selectedKind, setSelectedKind] = useState(
    ITEM_KINDS.find((kind) => kind === route.params?.kind) ?? "video",
  );
  const textForm = useTextImportForm();
  const hasUnsavedText = useWatch({ control: textForm.control, name: "text", compute: hasContent });

  const openLesson = (itemId: string): void => navigation.replace("Lesson", { itemId });
  const openReader = (itemId: string): void => navigation.replace("Reader", { itemId });

  const leaveUnlessTextIsUnsaved = (leaveScreen: () => void): void => {
    // Read now, because the text can be typed while a video or a PDF is importing.
    if (!hasContent(textForm.getValues("text"))) return leaveScreen();
    setSelectedKind("text");
    showToast("It's in your library. The text you typed is still here.");
  };

  const formProps = { lang, languageField: <LanguageField value={lang} onChange={setLang} /> };
  const forms: Record<ItemKind, ReactElement> = {
    video: (
      <VideoImportForm
        {...formProps}
        onImported={(itemId) => leaveUnlessTextIsUnsaved(() => openLesson(itemId))}
      />
    ),
    pdf: (
      <PdfImportForm
        {...formProps}
        onImported={(itemId) => leaveUnlessTextIsUnsaved(() => openReader(itemId))}
      />
    ),
    text: <TextImportForm {...formProps} form={textForm} onImported={openReader} />,
  };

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
        {ITEM_KINDS.map((kind) => (
          <View key={kind} style={kind === selectedKind ? styles.form : styles.hiddenForm}>
            {forms[kind]}
          </View>
        ))}
        {/* Outside the forms, because a phone does not mount a dialog inside a hidden view. */}
        <DiscardGuard hasUnsavedText={hasUnsavedText} />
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
