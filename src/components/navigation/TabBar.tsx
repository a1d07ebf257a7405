import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useRef, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { useReadingOrder } from "@/src/components/ui/useReadingOrder";
import { MAX_CONTENT_WIDTH } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/ThemeProvider";

const TAB_ICONS: Record<string, IconName> = {
  Home: "home",
  Chats: "comments",
  Library: "book-open",
  Words: "layer-group",
  Practice: "dumbbell",
};

/** iOS has no trait for a tab, so VoiceOver would not say that it can be pressed. */
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const barRef = useRef<View>(null);
  // Before the content, so that Tab does not have to pass through a long list to reach it.
  useReadingOrder(barRef, -1);
  return (
    <View
      ref={barRef}
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderColor: colors.line,
          paddingBottom: Math.max(insets.bottom, 8),
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? "ink" : "muted";
          return (
            <Touchable
              key={key}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View
                style={[styles.pill, { backgroundColor: isSelected ? colors.tint : colors.card }]}
              >
                <Icon name={TAB_ICONS[name]} size={17} color={color} />
              </View>
              <Text
                variant="captionStrong"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: "center", borderTopWidth: 1 },
  tabs: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, flexDirection: "row", paddingHorizontal: 4 },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: 8 },
  pill: { width: 56, height: 30, alignItems: "center", justifyContent: "center", borderRadius: 15 },
  label: { fontSize: 12, lineHeight: 16 },
});
