import { zodResolver } from "@hookform/resolvers/zod";
import { signInWithCustomToken } from "firebase/auth/web-extension";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { decodeAuthError } from "@/core/account/authErrors";
import { CODE_LENGTH } from "@/core/account/credentials";
import { signInWithCodeContract } from "@/core/contracts/account";
import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";

import { Button } from "./Button";
import type { ExtensionServices } from "./ExtensionServices";
import { Field } from "./Field";

const formSchema = signInWithCodeContract.input.pick({ code: true });

type CodeFormProps = {
  services: ExtensionServices;
  email: string;
  onPasswordRemoved: () => void;
  onBack: () => void;
};

export function CodeForm({
  services: { auth, api },
  email,
  onPasswordRemoved,
  onBack,
}: CodeFormProps): ReactElement {
  const form = useForm({ resolver: zodResolver(formSchema) });
  const { errors, isSubmitting } = form.formState;

  const signInWithCode = async (code: string): Promise<void> => {
    const { token, was_password_removed } = await api.call(signInWithCodeContract, { email, code });
    if (was_password_removed) onPasswordRemoved();
    await signInWithCustomToken(auth, token);
  };
  const submitCode = form.handleSubmit(({ code }) =>
    signInWithCode(code).catch((error: unknown) =>
      form.setError("code", { message: getErrorMessage(decodeAuthError(error)) }),
    ),
  );

  return (
    <form noValidate onSubmit={submitCode}>
      <p className="caption">
        We sent a {CODE_LENGTH}-digit code to <strong>{email}</strong>. Get it from your inbox, then
        open Verbena again.
      </p>
      <Field
        {...form.register("code")}
        label="Code"
        className="code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        error={errors.code?.message}
      />
      <Button type="submit" isDisabled={isSubmitting} aria-busy={isSubmitting}>
        Sign in
      </Button>
      <button type="button" className="text" onClick={onBack}>
        Use a password or a new code
      </button>
    </form>
  );
}
