import { createUserWithEmailAndPassword } from "firebase/auth";
import type { ReactElement } from "react";
import { z } from "zod";

import { emailSchema, newPasswordSchema } from "@/core/account/credentials";
import { Button } from "@/src/components/ui/Button";
import { ErrorBanner } from "@/src/components/ui/ErrorBanner";
import { useServices } from "@/src/hooks/useServices";
import type { ScreenProps } from "@/src/navigation/routes";

import { AuthStep } from "./AuthStep";
import { EmailField, PasswordField } from "./CredentialFields";
import { useAuthForm } from "./useAuthForm";

const formSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export function CreateAccountScreen({ route }: ScreenProps<"CreateAccount">): ReactElement {
  const { auth } = useServices();
  const { form, submitForm, isSubmitting, formError } = useAuthForm(
    formSchema,
    { email: route.params?.email ?? "", password: "" },
    ({ email, password }) => createUserWithEmailAndPassword(auth, email, password),
  );

  return (
    <AuthStep
      title="Create your account"
      description="It keeps your words, conversations and library on all your devices."
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField control={form.control} name="password" isNew onSubmitEditing={submitForm} />
      <ErrorBanner error={formError} />
      <Button label="Create account" isLoading={isSubmitting} onPress={submitForm} />
    </AuthStep>
  );
}
