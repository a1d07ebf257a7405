import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Footer } from "@/src/components/ui/Footer";
import { IconButton } from "@/src/components/ui/IconButton";
import { Text } from "@/src/components/ui/Text";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";

type PageButtonsProps = {
  page: number;
  pageCount: number;
  isLeftward: boolean;
  onPageChange: (page: number) => void;
};

export function PageButtons({
  page,
  pageCount,
  isLeftward,
  onPageChange,
}: PageButtonsProps): ReactElement {
  const label = `Page ${page} of ${pageCount}`;
  useAnnouncement(label);
  return (
    <Footer style={[styles.footer, { flexDirection: isLeftward ? "row-reverse" : "row" }]}>
      <IconButton
        icon={isLeftward ? "chevron-right" : "chevron-left"}
        label="Previous page"
        disabled={page <= 1}
        onPress={() => onPageChange(page - 1)}
      />
      <Text variant="caption" color="muted" aria-live="polite">
        {label}
      </Text>
      <IconButton
        icon={isLeftward ? "chevron-left" : "chevron-right"}
        label="Next page"
        disabled={page >= pageCount}
        onPress={() => onPageChange(page + 1)}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: "center", justifyContent: "space-between" },
});
