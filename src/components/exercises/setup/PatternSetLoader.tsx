import { useEffect, useEffectEvent, type ReactElement } from "react";

import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";
import type { GrammarPattern } from "@/core/records/types";
import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { Header } from "@/src/components/ui/Header";
import { Screen } from "@/src/components/ui/Screen";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

import { EXERCISE_VIEWS } from "../exerciseViews";
import { GenerationProgress } from "./GenerationProgress";
import { useSetGeneration } from "./useSetGeneration";

/** Generates applied-grammar exercises for `pattern` as soon as the device is online. */
export function PatternSetLoader({ pattern }: { pattern: GrammarPattern }): ReactElement {
  const isOnline = useIsOnline();
  const { isGenerating, readyCount, error, generateSet, clearError } = useSetGeneration();
  const shouldStart = isOnline && !isGenerating && !error;

  const startGeneration = useEffectEvent(() =>
    generateSet({ source: { kind: "grammar", id: pattern.id }, types: ["grammar"] }),
  );
  useEffect(() => {
    if (shouldStart) startGeneration();
  }, [shouldStart]);

  return (
    <ThemeProvider lang={pattern.lang}>
      <Screen>
        <Header title={pattern.label} subtitle={EXERCISE_VIEWS.grammar.title} />
        {!isOnline && (
          <EmptyState
            icon="plane"
            title="You're offline"
            message="These exercises will be made as soon as you're connected again."
          />
        )}
        {isOnline && error && (
          <EmptyState
            icon="exclamation-circle"
            title="That didn't work"
            message={getErrorMessage(error)}
          >
            <Button label="Try again" onPress={clearError} />
          </EmptyState>
        )}
        {isOnline && !error && <GenerationProgress readyCount={readyCount} />}
      </Screen>
    </ThemeProvider>
  );
}
