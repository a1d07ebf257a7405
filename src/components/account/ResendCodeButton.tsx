import type { ReactElement } from "react";

import { Button } from "@/src/components/ui/Button";
import { useToast } from "@/src/hooks/useToast";

import { FormError } from "./FormError";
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
      <FormError error={codeRequest.error} />
    </>
  );
}
