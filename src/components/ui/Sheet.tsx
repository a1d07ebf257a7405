import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { SCREEN_MARGIN } from "@/src/theme/metrics";

import { ModalOverlay } from "./ModalOverlay";
import { SheetPanel } from "./SheetPanel";
import { Text } from "./Text";

type SheetContentProps = PropsWithChildren<{
  title: string;
  /** Set when the children are list rows, which bring their own padding. */
  hasRows?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}>;

/** For sheets that lead to one another inside one `ModalOverlay`: iOS cannot swap two modals at once. */
export function SheetContent({
  title,
  hasRows,
  contentStyle,
  children,
}: SheetContentProps): ReactElement {
  return (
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
  );
}

type SheetProps = SheetContentProps & {
  /** Set to false when the screen behind previews the sheet's changes. */
  hasScrim?: boolean;
  onClose: () => void;
};

/** A modal bottom sheet, open for as long as it is mounted. */
export function Sheet({ hasScrim, onClose, ...contentProps }: SheetProps): ReactElement {
  return (
    <ModalOverlay
      label={contentProps.title}
      justifyContent="flex-end"
      hasScrim={hasScrim}
      onClose={onClose}
    >
      <SheetContent {...contentProps} />
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 0, paddingHorizontal: SCREEN_MARGIN, marginBottom: 8 },
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
  rows: { paddingHorizontal: 4 },
});
