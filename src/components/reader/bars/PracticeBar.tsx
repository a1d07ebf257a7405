import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/components/ui/Button";
import { Text } from "@/src/components/ui/Text";
import { useIsOnline } from "@/src/hooks/useIsOnline";

import { PAGE_MARGIN } from "../page/pageMetrics";
import { usePracticeActions } from "../useItemActions";

/** Shown below the last page. */
export function PracticeBar({ itemId }: { itemId: string }): ReactElement {
  const isOnline = useIsOnline();
  const actions = usePracticeActions(itemId);
  return (
    <View style={styles.bar}>
      <Text variant="caption" color="muted" isCentered>
        {isOnline ? "The end. Now put it to use." : "The end. Practising needs a connection."}
      </Text>
      <View style={styles.buttons}>
        {actions.map(({ label, isDisabled, onPress }) => (
          <Button
            key={label}
            label={label}
            isCompact
            disabled={isDisabled}
            onPress={onPress}
            style={styles.button}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 8, paddingHorizontal: PAGE_MARGIN, paddingVertical: 8 },
  buttons: { flexDirection: "row", gap: 8 },
  button: { flex: 1, paddingHorizontal: 4 },
});
