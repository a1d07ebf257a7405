import { signInWithCustomToken } from "firebase/auth";
import { useState, type ReactElement } from "react";

import { signInWithCodeContract } from "@/core/contracts/account";
import { useServices } from "@/src/hooks/useServices";
import type { ScreenProps } from "@/src/navigation/routes";

import { AuthStep } from "./AuthStep";
import { CodeForm, describeSentCode } from "./CodeForm";
import { NewPasswordStep } from "./NewPasswordStep";

export function SignInCodeScreen({ route }: ScreenProps<"SignInCode">): ReactElement {
  const { email } = route.params;
  const { api, auth } = useServices();
  const [pendingToken, setPendingToken] = useState<string>();

  const submitCode = async (code: string): Promise<void> => {
    const { token, was_password_removed } = await api.call(signInWithCodeContract, { email, code });
    if (was_password_removed) setPendingToken(token);
    else await signInWithCustomToken(auth, token);
  };

  if (pendingToken) return <NewPasswordStep token={pendingToken} />;
  return (
    <AuthStep title="Check your email" description={describeSentCode(email)}>
      <CodeForm email={email} submitLabel="Sign in" onSubmit={submitCode} />
    </AuthStep>
  );
}
