import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SCREEN_MARGIN } from "@/src/theme/metrics";

import { HeaderBar } from "./HeaderBar";
import { Text } from "./Text";

type TabHeaderProps = PropsWithChildren<{ title: string; titleLang?: string }>;

/** The large title of a tab, with `children` as actions at the right. */
export function TabHeader({ title, titleLang, children }: TabHeaderProps): ReactElement {
  return (
    <HeaderBar style={styles.bar}>
      <Text
        variant="display"
        role="heading"
        lang={titleLang}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
  title: { flex: 1, paddingVertical: 3, textAlign: "left" },
});
