import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "./Icon";
import { IconBadge } from "./IconBadge";
import { Text } from "./Text";
import { useIsShortWindow } from "./useIsShortWindow";

type EmptyStateProps = PropsWithChildren<{ icon: IconName; title: string; message: string }>;

/** Fills the space of missing content. `children` are the buttons that say what to do next. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.container, isShortWindow && styles.compact]}>
      <IconBadge icon={icon} size={isShortWindow ? 48 : 72} />
      <Text variant="title" role="heading" isCentered style={!isShortWindow && styles.title}>
        {title}
      </Text>
      <Text color="muted" isCentered style={styles.message}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8, padding: 20 },
  compact: { paddingVertical: 4 },
  title: { marginTop: 12 },
  message: { maxWidth: 320 },
  actions: { minWidth: 220, gap: 8, marginTop: 12 },
});
