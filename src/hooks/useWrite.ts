import type { StoreTransaction } from "@/src/storage/StoreTransaction";

import { useSession } from "./useSession";
import { useToast } from "./useToast";

type Write = (recordChanges: (transaction: StoreTransaction) => unknown) => Promise<boolean>;

/** Returns a function that writes to the store, and resolves to false after reporting a failure. */
export function useWrite(): Write {
  const { store } = useSession();
  const { showError } = useToast();

  return (recordChanges) =>
    store.write(recordChanges).then(
      () => true,
      (error: unknown) => {
        showError(error);
        return false;
      },
    );
}
