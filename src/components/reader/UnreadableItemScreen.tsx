import type { ReactElement } from "react";

import { getFailureMessage } from "@/core/library/items";
import type { LibraryItem } from "@/core/records/types";
import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { Header } from "@/src/components/ui/Header";
import { Screen } from "@/src/components/ui/Screen";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

import { PendingPageNotice } from "./page/PendingPageNotice";

/** Shown for an import that failed, or that has not produced its first pages yet. */
export function UnreadableItemScreen({ item }: { item: LibraryItem }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ThemeProvider lang={item.lang}>
      <Screen>
        <Header title={item.title} titleLang={item.lang} />
        {item.status === "failed" ? (
          <EmptyState
            icon="exclamation-circle"
            title="This import didn't work"
            message={getFailureMessage(item)}
          >
            <Button
              label="Import another"
              onPress={() => navigation.replace("Import", { kind: item.kind })}
            />
          </EmptyState>
        ) : (
          <PendingPageNotice isProcessing />
        )}
      </Screen>
    </ThemeProvider>
  );
}
