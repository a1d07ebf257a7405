import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { signInWithEmailAndPassword } from "firebase/auth/web-extension";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { decodeAuthError } from "@/core/account/authErrors";
import { emailSchema, passwordSignInSchema } from "@/core/account/credentials";
import { requestSignInCodeContract } from "@/core/contracts/account";
import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";

import { Button } from "./Button";
import type { ExtensionServices } from "./ExtensionServices";
import { Field } from "./Field";

type PasswordFormProps = {
  services: ExtensionServices;
  initialEmail: string;
  onCodeSent: (email: string) => void;
};

export function PasswordForm({
  services: { auth, api },
  initialEmail,
  onCodeSent,
}: PasswordFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(passwordSignInSchema),
    defaultValues: { email: initialEmail, password: "" },
  });
  const { errors, isSubmitting } = form.formState;

  const codeRequest = useMutation({
    mutationFn: (email: string) => api.call(requestSignInCodeContract, { email }),
    onSuccess: (_output, email) => onCodeSent(email),
    onError: (error) => form.setError("email", { message: getErrorMessage(error) }),
  });
  const requestCode = async (): Promise<void> => {
    form.clearErrors();
    const isEmailValid = await form.trigger("email", { shouldFocus: true });
    if (isEmailValid) codeRequest.mutate(emailSchema.parse(form.getValues("email")));
  };

  const submitPassword = form.handleSubmit(({ email, password }) =>
    signInWithEmailAndPassword(auth, email, password).catch((error: unknown) =>
      form.setError("password", { message: getErrorMessage(decodeAuthError(error)) }),
    ),
  );
  const isBusy = isSubmitting || codeRequest.isPending;

  return (
    <form noValidate onSubmit={submitPassword}>
      <p className="caption">Sign in to add videos to your library.</p>
      <Field
        {...form.register("email")}
        label="Email"
        type="email"
        autoComplete="email"
        autoFocus
        error={errors.email?.message}
      />
      <Field
        {...form.register("password")}
        label="Password"
        type="password"
        autoComplete="current-password"
        error={errors.password?.message}
      />
      <Button type="submit" isDisabled={isBusy} aria-busy={isSubmitting}>
        Sign in
      </Button>
      <Button
        type="button"
        isDisabled={isBusy}
        aria-busy={codeRequest.isPending}
        onClick={requestCode}
      >
        Email me a code
      </Button>
    </form>
  );
}
