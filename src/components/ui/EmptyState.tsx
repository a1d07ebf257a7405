import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "./Icon";
import { IconBadge } from "./IconBadge";
import { Text } from "./Text";

type EmptyStateProps = PropsWithChildren<{ icon: IconName; title: string; message: string }>;

/** Fills the space of missing content. `children` are the buttons that say what to do next. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} size={72} />
      <Text variant="title" role="heading" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="muted" isCentered style={styles.message}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8, padding: 20 },
  title: { marginTop: 12 },
  message: { maxWidth: 320 },
  actions: { minWidth: 220, gap: 8, marginTop: 12 },
});
