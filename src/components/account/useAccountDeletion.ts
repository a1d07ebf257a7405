import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { deleteAccountContract } from "@/core/contracts/account";
import { useServices } from "@/src/hooks/useServices";
import { useToast } from "@/src/hooks/useToast";

import { useSignOutAndClear } from "./useSignOutAndClear";

/** Deletes the account on the server, then on this device. Safe to repeat. */
export function useAccountDeletion(): UseMutationResult<void, Error, void> {
  const { api } = useServices();
  const { showToast } = useToast();
  const signOutAndClear = useSignOutAndClear();

  return useMutation({
    mutationFn: async () => {
      await api.call(deleteAccountContract, {});
      await signOutAndClear();
    },
    onSuccess: () => showToast("Your account has been deleted."),
  });
}
