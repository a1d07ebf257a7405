import { useState, type ReactElement } from "react";

import { confirmEmailContract } from "@/core/contracts/account";
import { CodeForm, describeSentCode } from "@/src/components/account/CodeForm";
import { useCodeRequest } from "@/src/components/account/useCodeRequest";
import { Button } from "@/src/components/ui/Button";
import { ListRow } from "@/src/components/ui/ListRow";
import { Sheet } from "@/src/components/ui/Sheet";
import { Text } from "@/src/components/ui/Text";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useServices } from "@/src/hooks/useServices";
import { useToast } from "@/src/hooks/useToast";

import { useAccountEmail } from "./useAccountEmail";

export function EmailRow(): ReactElement {
  const accountEmail = useAccountEmail();
  if (accountEmail?.isConfirmed === false)
    return <UnconfirmedEmailRow email={accountEmail.email} />;
  return <ListRow title="Email" subtitle={accountEmail?.email ?? "Loading…"} />;
}

function UnconfirmedEmailRow({ email }: { email: string }): ReactElement {
  const { api, auth } = useServices();
  const { showToast, showError } = useToast();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const codeRequest = useCodeRequest(() => setIsSheetOpen(true));

  const confirmEmail = async (code: string): Promise<void> => {
    await api.call(confirmEmailContract, { code });
    await auth.currentUser?.reload();
    showToast("Your email is confirmed.");
  };

  return (
    <>
      <ListRow
        title="Email not confirmed"
        subtitle={email}
        trailing={
          <Button
            label="Confirm"
            isCompact
            disabled={!isOnline}
            isLoading={codeRequest.isPending}
            onPress={() => codeRequest.mutate(email, { onError: showError })}
          />
        }
      />
      {isSheetOpen && (
        <Sheet title="Confirm your email" onClose={() => setIsSheetOpen(false)}>
          <Text color="muted">{describeSentCode(email)}</Text>
          <CodeForm email={email} submitLabel="Confirm email" onSubmit={confirmEmail} />
        </Sheet>
      )}
    </>
  );
}
