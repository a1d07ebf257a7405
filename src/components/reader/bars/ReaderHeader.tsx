import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { LibraryItem } from "@/core/records/types";
import { HeaderBar } from "@/src/components/ui/HeaderBar";
import { IconButton } from "@/src/components/ui/IconButton";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { MIN_TOUCH_SIZE } from "@/src/theme/metrics";
import { FONTS } from "@/src/theme/typography";

import { BookmarkButton } from "./BookmarkButton";

type ReaderHeaderProps = {
  item: LibraryItem;
  pageNumber: number;
  isReadingAloud: boolean;
  onToggleReadAloud: () => void;
  onOpenSettings: () => void;
  onOpenMenu: () => void;
};

export function ReaderHeader({
  item,
  pageNumber,
  isReadingAloud,
  onToggleReadAloud,
  onOpenSettings,
  onOpenMenu,
}: ReaderHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <HeaderBar>
      <IconButton icon="arrow-left" label="Back" color="text" onPress={() => navigation.goBack()} />
      <Text role="heading" color="muted" lang={item.lang} numberOfLines={1} style={styles.title}>
        {item.title}
      </Text>
      <IconButton
        icon={isReadingAloud ? "pause" : "headphones"}
        label={isReadingAloud ? "Pause reading" : "Read aloud"}
        color={isReadingAloud ? "ink" : "muted"}
        onPress={onToggleReadAloud}
      />
      <BookmarkButton itemId={item.id} pageNumber={pageNumber} />
      <Touchable
        aria-label="Reader settings"
        onPress={onOpenSettings}
        style={styles.settingsButton}
      >
        <Text color="muted" allowFontScaling={false} aria-hidden style={styles.settingsIcon}>
          Aa
        </Text>
      </Touchable>
      <IconButton icon="ellipsis-v" label="More" color="muted" onPress={onOpenMenu} />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingHorizontal: 4, textAlign: "left" },
  settingsButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  settingsIcon: { ...FONTS.serifSemibold, fontSize: 18 },
});
