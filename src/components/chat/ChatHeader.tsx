import { useState, type ReactElement } from "react";

import { FORMALITY_LABELS, type Formality } from "@/core/formality";
import { LANGUAGES } from "@/core/languages";
import type { Conversation } from "@/core/records/types";
import { FormalityList } from "@/src/components/conversations/FormalityList";
import { Chip } from "@/src/components/ui/Chip";
import { Header } from "@/src/components/ui/Header";
import { IconButton } from "@/src/components/ui/IconButton";
import { Sheet } from "@/src/components/ui/Sheet";
import { Text } from "@/src/components/ui/Text";
import { useWrite } from "@/src/hooks/useWrite";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";

export function ChatHeader({ conversation }: { conversation: Conversation }): ReactElement {
  const navigation = useAppNavigation();
  const write = useWrite();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id, title, lang, formality } = conversation;

  const changeFormality = (newFormality: Formality): void => {
    setIsSheetOpen(false);
    void write((transaction) =>
      transaction.update("conversations", id, { formality: newFormality }),
    );
  };

  return (
    <Header title={title} titleLang={lang} subtitle={LANGUAGES[lang].name} isBar>
      <Chip
        label={FORMALITY_LABELS[formality]}
        aria-label={`Formality: ${FORMALITY_LABELS[formality]}`}
        variant="tinted"
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      <IconButton
        icon="clipboard-check"
        label="Recap"
        onPress={() => navigation.navigate("Recap", { conversationId: id })}
      />
      {isSheetOpen && (
        <Sheet title="Formality" onClose={() => setIsSheetOpen(false)}>
          <Text color="muted">Applies from your next message on.</Text>
          <FormalityList lang={lang} selectedFormality={formality} onSelect={changeFormality} />
        </Sheet>
      )}
    </Header>
  );
}
