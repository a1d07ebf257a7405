import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { CARD_PADDING, CARD_RADIUS, CARD_SHADOW } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";

import { Touchable, type TouchableProps } from "./Touchable";

export function Card({ style, ...props }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return <View {...props} style={[styles.card, { backgroundColor: colors.card }, style]} />;
}

export function TouchableCard({ style, ...props }: TouchableProps): ReactElement {
  const { colors } = useTheme();
  return <Touchable {...props} style={[styles.card, { backgroundColor: colors.card }, style]} />;
}

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING, borderRadius: CARD_RADIUS, boxShadow: CARD_SHADOW },
});
