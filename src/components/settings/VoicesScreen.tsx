import { useState, type ReactElement } from "react";

import { LanguageField } from "@/src/components/languages/LanguageField";
import { Header } from "@/src/components/ui/Header";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { useProfile } from "@/src/hooks/useRecords";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

import { VoiceList } from "./VoiceList";

export function VoicesScreen(): ReactElement {
  const { target_lang } = useProfile();
  const [lang, setLang] = useState(target_lang);

  return (
    <ThemeProvider lang={lang}>
      <Screen>
        <Header title="Voices" />
        <ScrollContent>
          <LanguageField value={lang} onChange={setLang} />
          <VoiceList key={lang} lang={lang} />
        </ScrollContent>
      </Screen>
    </ThemeProvider>
  );
}
