import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TouchableCard } from "@/src/components/ui/Card";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { BUTTON_HEIGHT } from "@/src/theme/metrics";

const ACTIONS = [
  { label: "New conversation", icon: "comment", routeName: "NewConversation" },
  { label: "Import", icon: "plus", routeName: "Import" },
] as const;

export function QuickActions(): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  return (
    <View style={styles.row}>
      {ACTIONS.map(({ label, icon, routeName }) => (
        <TouchableCard
          key={routeName}
          disabled={!isOnline}
          onPress={() => navigation.navigate(routeName)}
          style={[styles.action, !isOnline && styles.disabled]}
        >
          <Icon name={icon} color={isOnline ? "ink" : "muted"} />
          <Text variant="label">{label}</Text>
        </TouchableCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  action: {
    flexGrow: 1,
    minHeight: BUTTON_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  disabled: { opacity: 0.5 },
});
