import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { LANGUAGES } from "@/core/languages";
import { DueWordsCard } from "@/src/components/review/DueWordsCard";
import { IconButton } from "@/src/components/ui/IconButton";
import { OfflineBanner } from "@/src/components/ui/OfflineBanner";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { TabHeader } from "@/src/components/ui/TabHeader";
import { useProfile, useStoreSelector } from "@/src/hooks/useRecords";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import type { RecordStore } from "@/src/storage/RecordStore";

import { FirstSteps } from "./FirstSteps";
import { QuickActions } from "./QuickActions";
import { RecentActivity } from "./RecentActivity";
import { StreakBadge } from "./StreakBadge";

function isAccountEmpty(store: RecordStore): boolean {
  const collections = ["words", "conversations", "libraryItems"] as const;
  return collections.every((collection) => store.getRecords(collection).length === 0);
}

export function HomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { target_lang } = useProfile();
  const isEmpty = useStoreSelector(isAccountEmpty);

  return (
    <Screen>
      <TabHeader title={LANGUAGES[target_lang].greeting} titleLang={target_lang}>
        <StreakBadge />
        <IconButton
          icon="cog"
          label="Settings"
          color="muted"
          onPress={() => navigation.navigate("Settings")}
          style={styles.settingsButton}
        />
      </TabHeader>
      <ScrollContent>
        <OfflineBanner message="Reading and review work. Conversations and imports need a connection." />
        {isEmpty ? (
          <FirstSteps />
        ) : (
          <>
            <DueWordsCard />
            <QuickActions />
            <RecentActivity />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  settingsButton: { marginLeft: -4, marginRight: -12 },
});
