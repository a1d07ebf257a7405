import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Text, type TextProps } from "./Text";

export function SectionTitle({ style, ...props }: TextProps): ReactElement {
  return <Text variant="heading" role="heading" {...props} style={[styles.title, style]} />;
}

const styles = StyleSheet.create({
  title: { marginTop: 8 },
});
