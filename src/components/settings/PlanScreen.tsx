import type { ReactElement } from "react";

import { PLAN_IDS, PLAN_NAMES } from "@/core/plans";
import { Banner } from "@/src/components/ui/Banner";
import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { ErrorBanner } from "@/src/components/ui/ErrorBanner";
import { Header } from "@/src/components/ui/Header";
import { LoadingState } from "@/src/components/ui/LoadingState";
import { OfflineBanner } from "@/src/components/ui/OfflineBanner";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { Text } from "@/src/components/ui/Text";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useServices } from "@/src/hooks/useServices";
import type { Subscriptions } from "@/src/services/Subscriptions";

import { AllowanceCard } from "./AllowanceCard";
import { PlanCard } from "./PlanCard";
import { usePlanId, useStoreAction, type StoreAction } from "./usePlan";

const REFUSAL_MESSAGES: Record<StoreAction, string> = {
  purchase: "The store didn't complete the purchase, so your plan is unchanged.",
  restore: "The store found no purchase to restore.",
};

export function PlanScreen(): ReactElement {
  const { subscriptions } = useServices();
  return (
    <Screen>
      <Header title="Plan" />
      {subscriptions ? (
        <PlanOptions subscriptions={subscriptions} />
      ) : (
        <EmptyState
          icon="seedling"
          title="Nothing to buy"
          message="This version of Verbena has no paid plan."
        />
      )}
    </Screen>
  );
}

function PlanOptions({ subscriptions }: { subscriptions: Subscriptions }): ReactElement {
  const isOnline = useIsOnline();
  const plan = usePlanId(subscriptions);
  const storeAction = useStoreAction(subscriptions);
  const pendingAction = storeAction.isPending ? storeAction.variables : undefined;

  if (plan.isPending) return <LoadingState />;
  return (
    <ScrollContent>
      <OfflineBanner message="Connect to see today's use or change your plan." />
      {isOnline && <AllowanceCard planId={plan.data} />}
      <Text color="muted">
        Every feature is free. Plus raises your daily allowance for chat replies, word look-ups and
        exercises.
      </Text>
      {PLAN_IDS.map((planId) => (
        <PlanCard key={planId} planId={planId} isCurrent={planId === plan.data} />
      ))}

      <ErrorBanner error={storeAction.error ?? plan.error} />
      {storeAction.data?.state === "active" && (
        <Banner tone="success" message={`${PLAN_NAMES[storeAction.data.planId]} is active.`} />
      )}
      {storeAction.isSuccess && storeAction.data.state === "not_purchased" && (
        <Banner
          tone="warning"
          title="Not purchased."
          message={REFUSAL_MESSAGES[storeAction.variables]}
        />
      )}

      {plan.data !== "plus" && (
        <Button
          label="Upgrade to Plus"
          disabled={!isOnline}
          isLoading={pendingAction === "purchase"}
          onPress={() => storeAction.mutate("purchase")}
        />
      )}
      <Button
        label="Restore purchase"
        variant="text"
        disabled={!isOnline}
        isLoading={pendingAction === "restore"}
        onPress={() => storeAction.mutate("restore")}
      />
    </ScrollContent>
  );
}
