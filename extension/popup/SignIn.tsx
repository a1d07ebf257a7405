import { useState, type ReactElement } from "react";

import { CodeForm } from "./CodeForm";
import type { ExtensionServices } from "./ExtensionServices";
import { PasswordForm } from "./PasswordForm";
import { clearStoredState, loadCodeRecipient, saveCodeRecipient } from "./storedState";

type SignInProps = { services: ExtensionServices; onPasswordRemoved: () => void };

export function SignIn({ services, onPasswordRemoved }: SignInProps): ReactElement {
  const [email, setEmail] = useState(() => loadCodeRecipient() ?? "");
  const [isCodeSent, setIsCodeSent] = useState(email !== "");

  const showCodeForm = (recipient: string): void => {
    saveCodeRecipient(recipient);
    setEmail(recipient);
    setIsCodeSent(true);
  };
  const showPasswordForm = (): void => {
    clearStoredState();
    setIsCodeSent(false);
  };

  return isCodeSent ? (
    <CodeForm
      services={services}
      email={email}
      onPasswordRemoved={onPasswordRemoved}
      onBack={showPasswordForm}
    />
  ) : (
    <PasswordForm services={services} initialEmail={email} onCodeSent={showCodeForm} />
  );
}
