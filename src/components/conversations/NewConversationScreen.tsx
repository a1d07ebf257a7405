import type { ReactElement } from "react";

import { LanguageField } from "@/src/components/languages/LanguageField";
import { Button } from "@/src/components/ui/Button";
import { DiscardGuard } from "@/src/components/ui/DiscardGuard";
import { Footer } from "@/src/components/ui/Footer";
import { FormTextField } from "@/src/components/ui/FormTextField";
import { Header } from "@/src/components/ui/Header";
import { OfflineBanner } from "@/src/components/ui/OfflineBanner";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { SectionTitle } from "@/src/components/ui/SectionTitle";
import { Text } from "@/src/components/ui/Text";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import type { ScreenProps } from "@/src/navigation/routes";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

import { FormalityList } from "./FormalityList";
import { TopicSuggestions } from "./TopicSuggestions";
import { useNewConversationForm } from "./useNewConversationForm";

export function NewConversationScreen({ route }: ScreenProps<"NewConversation">): ReactElement {
  const isOnline = useIsOnline();
  const { control, setValue, values, suggestedItem, hasTypedTopic, startConversation } =
    useNewConversationForm(route.params?.itemId);

  return (
    <ThemeProvider lang={values.lang}>
      <Screen>
        <Header title="New conversation" />
        <ScrollContent>
          <LanguageField value={values.lang} onChange={(lang) => setValue("lang", lang)} />
          <SectionTitle>Formality</SectionTitle>
          <FormalityList
            lang={values.lang}
            selectedFormality={values.formality}
            isOnCanvas
            onSelect={(formality) => setValue("formality", formality)}
          />
          <SectionTitle>
            Topic{" "}
            <Text variant="caption" color="muted">
              optional
            </Text>
          </SectionTitle>
          <FormTextField
            control={control}
            name="topic"
            label="Topic"
            isLabelHidden
            placeholder="Anything you like"
            returnKeyType="done"
          />
          <TopicSuggestions
            item={suggestedItem}
            selectedTopic={values.topic}
            onSelect={(topic) => setValue("topic", topic, { shouldValidate: true })}
          />
        </ScrollContent>
        <Footer>
          <OfflineBanner message="A new conversation needs a connection." />
          <Button label="Start talking" disabled={!isOnline} onPress={startConversation} />
        </Footer>
        <DiscardGuard hasUnsavedText={hasTypedTopic} />
      </Screen>
    </ThemeProvider>
  );
}
