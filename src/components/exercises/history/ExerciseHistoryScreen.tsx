import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/src/components/ui/Button";
import { ConfirmDialog } from "@/src/components/ui/ConfirmDialog";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { Header } from "@/src/components/ui/Header";
import { IconButton } from "@/src/components/ui/IconButton";
import { RecycledCell } from "@/src/components/ui/listCells";
import { Screen } from "@/src/components/ui/Screen";
import { useRecords } from "@/src/hooks/useRecords";
import { useWrite } from "@/src/hooks/useWrite";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";
import { deleteExerciseSet } from "@/src/services/exerciseProgress";
import { SCREEN_MARGIN } from "@/src/theme/metrics";
import { ThemeProvider } from "@/src/theme/ThemeProvider";

import { SetCard } from "./SetCard";

export function ExerciseHistoryScreen(): ReactElement {
  const navigation = useAppNavigation();
  const write = useWrite();
  const { bottom } = useSafeAreaInsets();
  const sets = [...useRecords("exerciseSets")].sort((a, b) => b.created_at - a.created_at);
  const [idToDelete, setIdToDelete] = useState<string>();

  const openNewSet = (): void => navigation.navigate("NewExerciseSet");
  const deleteSet = async (setId: string): Promise<void> => {
    if (await write((transaction) => deleteExerciseSet(transaction, setId)))
      setIdToDelete(undefined);
  };

  return (
    <Screen>
      <Header title="Past exercises">
        {sets.length > 0 && <IconButton icon="plus" label="New exercises" onPress={openNewSet} />}
      </Header>
      {sets.length === 0 ? (
        <EmptyState
          icon="history"
          title="No exercises yet"
          message="Each set you make is kept here with its scores, and works offline."
        >
          <Button label="Make exercises" onPress={openNewSet} />
        </EmptyState>
      ) : (
        <FlashList
          data={sets}
          CellRendererComponent={RecycledCell}
          keyExtractor={(set) => set.id}
          renderItem={({ item: set }) => (
            <ThemeProvider lang={set.lang}>
              <SetCard set={set} onDelete={() => setIdToDelete(set.id)} />
            </ThemeProvider>
          )}
          // A new set is added at the top, where it should be seen.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ ...styles.list, paddingBottom: SCREEN_MARGIN + bottom }}
        />
      )}
      {idToDelete ? (
        <ConfirmDialog
          title="Delete this set?"
          message="Its exercises and scores will be removed from all your devices. Your words keep their progress."
          confirmLabel="Delete"
          onConfirm={() => deleteSet(idToDelete)}
          onCancel={() => setIdToDelete(undefined)}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
});
