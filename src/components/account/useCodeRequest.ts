import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { requestSignInCodeContract } from "@/core/contracts/account";
import { useServices } from "@/src/hooks/useServices";

/** The mutation takes the address to mail a one-time code to. */
export function useCodeRequest(
  onSent: (email: string) => void,
): UseMutationResult<unknown, Error, string> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (email: string) => api.call(requestSignInCodeContract, { email }),
    onSuccess: (_result, email) => onSent(email),
  });
}
