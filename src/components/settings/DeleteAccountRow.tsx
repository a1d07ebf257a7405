import { useState, type ReactElement } from "react";
import { z } from "zod";

import { useAccountDeletion } from "@/src/components/account/useAccountDeletion";
import { useAuthForm } from "@/src/components/account/useAuthForm";
import { ConfirmDialog } from "@/src/components/ui/ConfirmDialog";
import { ErrorBanner } from "@/src/components/ui/ErrorBanner";
import { FormTextField } from "@/src/components/ui/FormTextField";
import { ListRow } from "@/src/components/ui/ListRow";
import { useIsOnline } from "@/src/hooks/useIsOnline";

const formSchema = z.object({
  confirmation: z
    .string()
    .trim()
    .regex(/^delete$/i, "Type the word DELETE to go on."),
});

export function DeleteAccountRow(): ReactElement {
  const isOnline = useIsOnline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Delete account"
        titleColor="bad"
        subtitle={isOnline ? undefined : "Needs a connection"}
        disabled={!isOnline}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <DeleteAccountDialog onCancel={() => setIsDialogOpen(false)} />}
    </>
  );
}

function DeleteAccountDialog({ onCancel }: { onCancel: () => void }): ReactElement {
  const deletion = useAccountDeletion();
  const { form, submitForm, isSubmitting, formError } = useAuthForm(
    formSchema,
    { confirmation: "" },
    () => deletion.mutateAsync(),
  );

  return (
    <ConfirmDialog
      title="Delete your account?"
      message="All your words, conversations, library and progress will be erased, on every device. This can't be undone."
      confirmLabel="Delete everything"
      isConfirming={isSubmitting}
      onConfirm={submitForm}
      onCancel={() => {
        // A deletion that has started cannot be cancelled.
        if (!isSubmitting) onCancel();
      }}
    >
      <FormTextField
        control={form.control}
        name="confirmation"
        label="Type DELETE to confirm"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ErrorBanner error={formError} />
    </ConfirmDialog>
  );
}
