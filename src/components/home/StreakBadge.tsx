import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getCurrentStreak } from "@/core/scheduling/streak";
import { formatCount } from "@/core/text/format";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { useNow } from "@/src/hooks/useNow";
import { useProfile } from "@/src/hooks/useRecords";
import { useTheme } from "@/src/theme/ThemeProvider";

export function StreakBadge(): ReactElement | null {
  const { colors } = useTheme();
  const streak = getCurrentStreak(useProfile(), useNow());
  if (streak === 0) return null;

  const label = formatCount(streak, "day");
  return (
    <View
      accessible
      role="img"
      aria-label={`Streak: ${label}`}
      style={[styles.badge, { backgroundColor: colors.tint }]}
    >
      <Icon name="fire" size={14} />
      <Text variant="captionStrong" color="ink">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: 999,
  },
});
