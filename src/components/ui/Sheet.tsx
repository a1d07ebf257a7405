import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { SCREEN_MARGIN } from "@/src/theme/metrics";

import { ModalOverlay } from "./ModalOverlay";
import { SheetPanel } from "./SheetPanel";
import { Text } from "./Text";

type SheetProps = PropsWithChildren<{
  title: string;
  /** Set when the children are list rows, which bring their own padding. */
  hasRows?: boolean;
  /** Set to false when the screen behind previews the sheet's changes. */
  hasScrim?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  onClose: () => void;
}>;

/** A modal bottom sheet, open for as long as it is mounted. */
export function Sheet({
  title,
  hasRows,
  hasScrim,
  contentStyle,
  onClose,
  children,
}: SheetProps): ReactElement {
  return (
    <ModalOverlay label={title} justifyContent="flex-end" hasScrim={hasScrim} onClose={onClose}>
      <SheetPanel>
        <Text variant="heading" role="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[hasRows ? styles.rows : styles.content, contentStyle]}
        >
          {children}
        </ScrollView>
      </SheetPanel>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 0, paddingHorizontal: SCREEN_MARGIN, marginBottom: 8 },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
  rows: { paddingHorizontal: 4 },
});
