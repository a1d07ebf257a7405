import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DAILY_AI_CALL_LIMITS, PLAN_NAMES, type PlanId } from "@/core/plans";
import { formatNumber } from "@/core/text/format";
import { Card } from "@/src/components/ui/Card";
import type { IconName } from "@/src/components/ui/Icon";
import { IconBadge } from "@/src/components/ui/IconBadge";
import { Text } from "@/src/components/ui/Text";

const PLAN_ICONS: Record<PlanId, IconName> = { free: "seedling", plus: "spa" };

type PlanCardProps = { planId: PlanId; isCurrent: boolean };

export function PlanCard({ planId, isCurrent }: PlanCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconBadge icon={PLAN_ICONS[planId]} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="heading">{PLAN_NAMES[planId]}</Text>
          {isCurrent && (
            <Text variant="captionStrong" color="ink">
              Your plan
            </Text>
          )}
        </View>
        <Text variant="caption" color="muted">
          {`${formatNumber(DAILY_AI_CALL_LIMITS[planId])} AI requests a day`}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 12 },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
