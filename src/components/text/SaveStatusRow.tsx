import { useSyncExternalStore, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Word } from "@/core/records/types";
import { Button } from "@/src/components/ui/Button";
import { Petals } from "@/src/components/ui/Petals";
import { Text } from "@/src/components/ui/Text";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";

import type { WordSelection } from "./WordSelection";

const STATUS_LABELS = {
  unsaved: "Not in Words",
  saving: "Saving…",
  added: "Saved to Words",
  existing: "Already in Words",
};

function getSaveStatus(selection: WordSelection, savedWord?: Word): keyof typeof STATUS_LABELS {
  if (savedWord) return selection.canUndo(savedWord) ? "added" : "existing";
  return selection.isWriting() ? "saving" : "unsaved";
}

type SaveStatusRowProps = { selection: WordSelection; savedWord: Word | undefined };

export function SaveStatusRow({ selection, savedWord }: SaveStatusRowProps): ReactElement {
  const navigation = useAppNavigation();
  const status = useSyncExternalStore(selection.subscribe, () =>
    getSaveStatus(selection, savedWord),
  );
  useAnnouncement(status === "saving" ? null : STATUS_LABELS[status]);

  const renderAction = (): ReactElement => {
    if (status === "unsaved") {
      return <Button label="Save" icon="plus" isCompact onPress={() => selection.save()} />;
    }
    if (savedWord && status === "existing") {
      const openWord = (): void => navigation.navigate("WordDetail", { wordId: savedWord.id });
      return <Button label="Open" variant="text" onPress={openWord} />;
    }
    return <Button label="Undo" variant="text" onPress={() => selection.undo()} />;
  };

  return (
    <View style={styles.row}>
      <Petals filledCount={savedWord?.box ?? 0} size={28} />
      <Text variant="label" aria-live="polite" style={styles.label}>
        {STATUS_LABELS[status]}
      </Text>
      {renderAction()}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 4 },
  label: { flex: 1 },
});
