import type { ReactElement } from "react";

import { sortWeakestFirst } from "@/core/exercises/patternStrength";
import { LANGUAGE_CODES, LANGUAGES } from "@/core/languages";
import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { Header } from "@/src/components/ui/Header";
import { OfflineBanner } from "@/src/components/ui/OfflineBanner";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { SectionTitle } from "@/src/components/ui/SectionTitle";
import { Text } from "@/src/components/ui/Text";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useProfile, useRecords } from "@/src/hooks/useRecords";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

import { PatternCard } from "./PatternCard";

export function GrammarScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { target_lang } = useProfile();
  const patterns = sortWeakestFirst(useRecords("grammarPatterns"));
  const sections = [...new Set([target_lang, ...LANGUAGE_CODES])]
    .map((lang) => ({ lang, patterns: patterns.filter((pattern) => pattern.lang === lang) }))
    .filter((section) => section.patterns.length > 0);

  return (
    <Screen>
      <Header title="Grammar" />
      <ScrollContent>
        <OfflineBanner message="New exercises and conversations need a connection." />
        {sections.length === 0 ? (
          <EmptyState
            icon="spell-check"
            title="No patterns yet"
            message="As you chat, Verbena notes the grammar you get right and wrong, so you can practise it here."
          >
            <Button
              label="New conversation"
              disabled={!isOnline}
              onPress={() => navigation.navigate("NewConversation")}
            />
          </EmptyState>
        ) : (
          <Text color="muted">From your chats, weakest first.</Text>
        )}
        {sections.map((section) => (
          <ThemeProvider key={section.lang} lang={section.lang}>
            <SectionTitle>{LANGUAGES[section.lang].name}</SectionTitle>
            {section.patterns.map((pattern) => (
              <PatternCard
                key={pattern.id}
                pattern={pattern}
                disabled={!isOnline}
                onPress={() => navigation.navigate("NewExerciseSet", { patternId: pattern.id })}
              />
            ))}
          </ThemeProvider>
        ))}
      </ScrollContent>
    </Screen>
  );
}
