import { useState, type ReactElement } from "react";

import { requestSignInCodeContract } from "@/core/contracts/account";
import { Button } from "@/src/components/ui/Button";
import { ErrorBanner } from "@/src/components/ui/ErrorBanner";
import { useServices } from "@/src/hooks/useServices";
import type { ScreenProps } from "@/src/navigation/routes";

import { AuthStep } from "./AuthStep";
import { EmailField } from "./CredentialFields";
import { ResetPasswordStep } from "./ResetPasswordStep";
import { useAuthForm } from "./useAuthForm";

export function ForgotPasswordScreen({ route }: ScreenProps<"ForgotPassword">): ReactElement {
  const { api } = useServices();
  const [recipientEmail, setRecipientEmail] = useState<string>();
  const { form, submitForm, isSubmitting, formError } = useAuthForm(
    requestSignInCodeContract.input,
    { email: route.params?.email ?? "" },
    async ({ email }) => {
      await api.call(requestSignInCodeContract, { email });
      setRecipientEmail(email);
    },
  );

  if (recipientEmail) return <ResetPasswordStep email={recipientEmail} />;
  return (
    <AuthStep
      title="Reset your password"
      description="We'll email you a code, and then you choose a new password."
    >
      <EmailField control={form.control} name="email" onSubmitEditing={submitForm} />
      <ErrorBanner error={formError} />
      <Button label="Send code" isLoading={isSubmitting} onPress={submitForm} />
    </AuthStep>
  );
}
