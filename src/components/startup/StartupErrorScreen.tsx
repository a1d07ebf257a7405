import type { PropsWithChildren, ReactElement } from "react";

import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";
import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { Screen } from "@/src/components/ui/Screen";

type StartupErrorScreenProps = PropsWithChildren<{
  title?: string;
  error: unknown;
  isRetrying?: boolean;
  onRetry: () => void;
}>;

export function StartupErrorScreen({
  title = "That didn't load",
  error,
  isRetrying,
  onRetry,
  children,
}: StartupErrorScreenProps): ReactElement {
  return (
    <Screen>
      <EmptyState icon="exclamation-triangle" title={title} message={getErrorMessage(error)}>
        <Button label="Try again" isLoading={isRetrying} onPress={onRetry} />
        {children}
      </EmptyState>
    </Screen>
  );
}
