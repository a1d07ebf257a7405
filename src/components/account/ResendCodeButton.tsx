import type { ReactElement } from "react";

import { Button } from "@/src/components/ui/Button";
import { ErrorBanner } from "@/src/components/ui/ErrorBanner";
import { useToast } from "@/src/hooks/useToast";

import { useCodeRequest } from "./useCodeRequest";

export function ResendCodeButton({ email }: { email: string }): ReactElement {
  const { showToast } = useToast();
  const codeRequest = useCodeRequest(() => showToast("A new code is on its way."));
  return (
    <>
      <Button
        label="Send a new code"
        variant="text"
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate(email)}
      />
      <ErrorBanner error={codeRequest.error} />
    </>
  );
}
