import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { StoreSubscriptionContext } from "@/src/hooks/useRecords";

/** Tabs stay mounted, so a hidden one must not re-render for every write made on another screen. */
export function TabScene({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  // In a browser, a covered tab would otherwise stay in the keyboard's focus order.
  const isHidden = !isFocused && Platform.OS === "web";
  return (
    <StoreSubscriptionContext value={isFocused}>
      <View style={[styles.scene, isHidden && styles.hidden]}>{children}</View>
    </StoreSubscriptionContext>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { display: "none" },
});
