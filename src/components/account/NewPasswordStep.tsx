import { useMutation } from "@tanstack/react-query";
import { signInWithCustomToken, updatePassword } from "firebase/auth";
import type { ReactElement } from "react";
import { z } from "zod";

import { decodeAuthError } from "@/core/account/authErrors";
import { newPasswordSchema } from "@/core/account/credentials";
import { Button } from "@/src/components/ui/Button";
import { ErrorBanner } from "@/src/components/ui/ErrorBanner";
import { useServices } from "@/src/hooks/useServices";
import { useToast } from "@/src/hooks/useToast";

import { AuthStep } from "./AuthStep";
import { PasswordField } from "./CredentialFields";
import { useAuthForm } from "./useAuthForm";

const formSchema = z.object({ password: newPasswordSchema });

/** Completes a code sign-in that removed the account's unconfirmed password. */
export function NewPasswordStep({ token }: { token: string }): ReactElement {
  const { auth } = useServices();
  const { showToast } = useToast();

  const { form, submitForm, isSubmitting, formError } = useAuthForm(
    formSchema,
    { password: "" },
    async ({ password }) => {
      const { user } = await signInWithCustomToken(auth, token);
      // The sign-in has unmounted this screen, so a later failure needs a toast.
      await updatePassword(user, password).catch(() =>
        showToast("Your new password wasn't saved. Next time, use a code or Forgot password."),
      );
    },
  );
  const signInWithoutPassword = useMutation({
    mutationFn: () => signInWithCustomToken(auth, token),
  });
  const signInError = signInWithoutPassword.error && decodeAuthError(signInWithoutPassword.error);

  return (
    <AuthStep
      title="Choose a new password"
      description="This account's password was set before the address was confirmed. To keep you safe, we removed it and signed out other devices."
    >
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={formError ?? signInError} />
      <Button label="Save and sign in" isLoading={isSubmitting} onPress={submitForm} />
      <Button
        label="Continue without a password"
        variant="text"
        isLoading={signInWithoutPassword.isPending}
        onPress={() => signInWithoutPassword.mutate()}
      />
    </AuthStep>
  );
}
