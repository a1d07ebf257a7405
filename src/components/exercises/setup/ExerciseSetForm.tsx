import type { ReactElement } from "react";

import { ITEMS_PER_SET } from "@/core/records/exercise";
import { Button } from "@/src/components/ui/Button";
import { Footer } from "@/src/components/ui/Footer";
import { Header } from "@/src/components/ui/Header";
import { OfflineBanner } from "@/src/components/ui/OfflineBanner";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

import { GenerationError } from "./GenerationError";
import { GenerationProgress } from "./GenerationProgress";
import { SourceSection } from "./SourceSection";
import { TypeSection } from "./TypeSection";
import { useSetGeneration } from "./useSetGeneration";
import { useSetOptions } from "./useSetOptions";

export function ExerciseSetForm({ initialItemId }: { initialItemId?: string }): ReactElement {
  const isOnline = useIsOnline();
  const options = useSetOptions(initialItemId);
  const { isGenerating, readyCount, error, generateSet, clearError } = useSetGeneration();
  const { request } = options;
  const hasTypes = request.types.length > 0;

  return (
    <ThemeProvider lang={options.lang}>
      <Screen>
        <Header title="New exercises" />
        {isGenerating ? (
          <GenerationProgress readyCount={readyCount} />
        ) : (
          <>
            <ScrollContent>
              <SourceSection options={options} onChange={clearError} />
              <TypeSection options={options} />
            </ScrollContent>
            <Footer isBar>
              <OfflineBanner message="New exercises need a connection. Sets you already made still work." />
              {error && isOnline && (
                <GenerationError error={error} source={request.source} onDismiss={clearError} />
              )}
              <Button
                label={hasTypes ? `Make ${ITEMS_PER_SET} exercises` : "Choose at least one type"}
                disabled={!isOnline || !hasTypes}
                onPress={() => generateSet(request)}
              />
            </Footer>
          </>
        )}
      </Screen>
    </ThemeProvider>
  );
}
