import { signInWithCustomToken } from "firebase/auth";
import type { ReactElement } from "react";
import { z } from "zod";

import { codeSchema, newPasswordSchema } from "@/core/account/credentials";
import { signInWithCodeContract } from "@/core/contracts/account";
import { Button } from "@/src/components/ui/Button";
import { ErrorBanner } from "@/src/components/ui/ErrorBanner";
import { useServices } from "@/src/hooks/useServices";

import { AuthStep } from "./AuthStep";
import { describeSentCode } from "./CodeForm";
import { CodeField, PasswordField } from "./CredentialFields";
import { ResendCodeButton } from "./ResendCodeButton";
import { useAuthForm } from "./useAuthForm";

const formSchema = z.object({ code: codeSchema, password: newPasswordSchema });

export function ResetPasswordStep({ email }: { email: string }): ReactElement {
  const { api, auth } = useServices();
  const { form, submitForm, isSubmitting, formError } = useAuthForm(
    formSchema,
    { code: "", password: "" },
    async ({ code, password: new_password }) => {
      const { token } = await api.call(signInWithCodeContract, { email, code, new_password });
      await signInWithCustomToken(auth, token);
    },
  );

  return (
    <AuthStep title="Check your email" description={describeSentCode(email)}>
      <CodeField
        control={form.control}
        name="code"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={formError} />
      <Button label="Save and sign in" isLoading={isSubmitting} onPress={submitForm} />
      <ResendCodeButton email={email} />
    </AuthStep>
  );
}
