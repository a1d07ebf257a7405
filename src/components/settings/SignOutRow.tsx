import { useMutation } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement } from "react";

import { formatCount } from "@/core/text/format";
import { useSignOutAndClear } from "@/src/components/account/useSignOutAndClear";
import { ConfirmDialog } from "@/src/components/ui/ConfirmDialog";
import { ErrorBanner } from "@/src/components/ui/ErrorBanner";
import { ListRow } from "@/src/components/ui/ListRow";
import { useSession, type Session } from "@/src/hooks/useSession";

const FLUSH_TIMEOUT_MS = 15_000;

/** Tries to push the outbox, and resolves to the number of changes that remain in it. */
async function flushOutbox({ store, syncEngine }: Session): Promise<number> {
  if (store.getUnsentChangeCount() === 0) return 0;

  const timeout = new Promise((resolve) => setTimeout(resolve, FLUSH_TIMEOUT_MS));
  await Promise.race([syncEngine.syncNow().catch(() => undefined), timeout]);
  return store.getUnsentChangeCount();
}

export function SignOutRow(): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow title="Sign out" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && <SignOutDialog onCancel={() => setIsDialogOpen(false)} />}
    </>
  );
}

function SignOutDialog({ onCancel }: { onCancel: () => void }): ReactElement {
  const session = useSession();
  const { mutate: startFlush, ...flush } = useMutation({ mutationFn: flushOutbox });
  const signOut = useMutation({ mutationFn: useSignOutAndClear() });

  // Flushes on opening too, so that a warning does not appear between the taps of a double tap.
  useEffect(() => startFlush(session), [startFlush, session]);

  // A callback passed to `mutate` is dropped on unmount, so Cancel during the flush stops here.
  const flushThenSignOut = (): void =>
    startFlush(session, {
      onSuccess: (unsentChangeCount) => {
        if (unsentChangeCount === 0) signOut.mutate();
      },
    });

  const content = flush.data
    ? {
        title: "Some changes aren't sent yet",
        message: `${formatCount(flush.data, "change")} couldn't be sent to your account, and will be lost if you sign out now. Check your connection and sync first.`,
        confirmLabel: "Sign out anyway",
        onConfirm: () => signOut.mutate(),
      }
    : {
        title: "Sign out?",
        message:
          "Your words, conversations and library stay in your account. This device is cleared, along with its voice recordings and copies of your PDFs.",
        confirmLabel: "Sign out",
        onConfirm: flushThenSignOut,
      };

  return (
    <ConfirmDialog
      {...content}
      isConfirming={flush.isPending || signOut.isPending}
      onCancel={() => {
        if (!signOut.isPending) onCancel();
      }}
    >
      <ErrorBanner error={signOut.error} />
    </ConfirmDialog>
  );
}
