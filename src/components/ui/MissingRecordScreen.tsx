import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useSyncStatus } from "@/src/hooks/useSession";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Header } from "./Header";
import { LoadingState } from "./LoadingState";
import { Screen } from "./Screen";

/** Shown for a link to a record that was deleted, or that the first sync has not delivered yet. */
export function MissingRecordScreen({ recordName }: { recordName: string }): ReactElement {
  const navigation = useNavigation();
  const { isSyncing, lastSyncedAt } = useSyncStatus();
  return (
    <Screen>
      <Header />
      {isSyncing && lastSyncedAt === null ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="search"
          title={`This ${recordName} isn't here`}
          message="It may have been deleted."
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
