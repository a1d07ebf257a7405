import type { ReactElement } from "react";

import { PLAN_NAMES } from "@/core/plans";
import { NavigationRow } from "@/src/components/ui/NavigationRow";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import type { Subscriptions } from "@/src/services/Subscriptions";

import { usePlanId } from "./usePlan";

export function PlanRow({ subscriptions }: { subscriptions: Subscriptions }): ReactElement {
  const navigation = useAppNavigation();
  const { data: planId } = usePlanId(subscriptions);
  return (
    <NavigationRow
      title="Plan"
      subtitle="Your daily AI allowance"
      value={planId && PLAN_NAMES[planId]}
      onPress={() => navigation.navigate("Plan")}
    />
  );
}
