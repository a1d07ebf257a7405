import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { getAllowanceContract } from "@/core/contracts/account";
import type { PlanId } from "@/core/plans";
import { formatNumber } from "@/core/text/format";
import { Banner } from "@/src/components/ui/Banner";
import { Card } from "@/src/components/ui/Card";
import { ProgressBar } from "@/src/components/ui/ProgressBar";
import { Text } from "@/src/components/ui/Text";
import { useServices } from "@/src/hooks/useServices";

/** Today's use of the AI allowance. It is fetched again when `planId` changes the limit. */
export function AllowanceCard({ planId }: { planId: PlanId | undefined }): ReactElement {
  const { api } = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ["allowance", planId],
    queryFn: () => api.call(getAllowanceContract, {}),
    staleTime: 0,
  });

  if (isError) {
    return (
      <Banner
        tone="warning"
        message="Today's use couldn't be loaded."
        action={{ label: "Try again", onPress: () => void refetch() }}
      />
    );
  }
  return (
    <Card style={styles.card}>
      <Text variant="heading" role="heading">
        Used today
      </Text>
      <ProgressBar
        progress={data ? Math.min(1, data.used_count / data.limit) : 0}
        label="Allowance used today"
      />
      <Text variant="caption" color="muted">
        {data
          ? `${formatNumber(data.used_count)} of ${formatNumber(data.limit)} AI requests`
          : "Counting…"}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
});
