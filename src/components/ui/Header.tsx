import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { HeaderBar } from "./HeaderBar";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

type HeaderProps = PropsWithChildren<{
  title?: string;
  titleLang?: string;
  subtitle?: string;
  isBar?: boolean;
}>;

/** The header of a pushed screen: Back, a title, and `children` as actions at the right. */
export function Header({ title, titleLang, subtitle, isBar, children }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <HeaderBar isBar={isBar}>
      <IconButton icon="arrow-left" label="Back" color="text" onPress={() => navigation.goBack()} />
      <View style={styles.titles}>
        {title ? (
          <Text
            variant="heading"
            role="heading"
            lang={titleLang}
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.title}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, paddingHorizontal: 8 },
  title: { textAlign: "left" },
});
