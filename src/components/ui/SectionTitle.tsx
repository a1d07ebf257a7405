import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Text } from "./Text";

export function SectionTitle({ children }: PropsWithChildren): ReactElement {
  return (
    <Text variant="heading" role="heading" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 8 },
});
