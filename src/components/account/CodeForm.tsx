import type { ReactElement } from "react";
import { z } from "zod";

import { CODE_LENGTH, CODE_LIFETIME_MINUTES, codeSchema } from "@/core/account/credentials";
import { Button } from "@/src/components/ui/Button";
import { ErrorBanner } from "@/src/components/ui/ErrorBanner";

import { CodeField } from "./CredentialFields";
import { ResendCodeButton } from "./ResendCodeButton";
import { useAuthForm } from "./useAuthForm";

const formSchema = z.object({ code: codeSchema });

export function describeSentCode(email: string): string {
  return `We sent a ${CODE_LENGTH}-digit code to ${email}. It works for ${CODE_LIFETIME_MINUTES} minutes.`;
}

type CodeFormProps = {
  email: string;
  submitLabel: string;
  onSubmit: (code: string) => Promise<void>;
};

export function CodeForm({ email, submitLabel, onSubmit }: CodeFormProps): ReactElement {
  const { form, submitForm, isSubmitting, formError } = useAuthForm(
    formSchema,
    { code: "" },
    ({ code }) => onSubmit(code),
  );
  return (
    <>
      <CodeField control={form.control} name="code" onSubmitEditing={submitForm} />
      <ErrorBanner error={formError} />
      <Button label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />
      <ResendCodeButton email={email} />
    </>
  );
}
