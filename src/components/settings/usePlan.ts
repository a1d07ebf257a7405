import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { PlanId } from "@/core/plans";
import type { Subscriptions, SubscriptionStatus } from "@/src/services/Subscriptions";

const STATUS_QUERY_KEY = ["subscriptionStatus"];

export type StoreAction = "purchase" | "restore";

export function usePlanId(subscriptions: Subscriptions): UseQueryResult<PlanId> {
  return useQuery({
    queryKey: STATUS_QUERY_KEY,
    queryFn: () => subscriptions.getStatus(),
    select: (status) => (status.state === "active" ? status.planId : "free"),
    staleTime: 0,
  });
}

export function useStoreAction(
  subscriptions: Subscriptions,
): UseMutationResult<SubscriptionStatus, Error, StoreAction> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (action) =>
      action === "purchase" ? subscriptions.purchase("plus") : subscriptions.restore(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: STATUS_QUERY_KEY }),
  });
}
