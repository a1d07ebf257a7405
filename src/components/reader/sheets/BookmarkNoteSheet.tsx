import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MAX_BOOKMARK_NOTE_LENGTH } from "@/core/records/library";
import type { Bookmark } from "@/core/records/types";
import { Button } from "@/src/components/ui/Button";
import { Sheet } from "@/src/components/ui/Sheet";
import { TextField } from "@/src/components/ui/TextField";
import { useWrite } from "@/src/hooks/useWrite";

type BookmarkNoteSheetProps = { bookmark: Bookmark; onClose: () => void };

/** Dismissing the sheet also saves, so a tap outside it does not lose the typed note. */
export function BookmarkNoteSheet({ bookmark, onClose }: BookmarkNoteSheetProps): ReactElement {
  const write = useWrite();
  const [draft, setDraft] = useState(bookmark.note ?? "");

  const saveAndClose = async (): Promise<void> => {
    const note = draft.trim() || null;
    const isSaved =
      note === bookmark.note ||
      (await write((transaction) => transaction.update("bookmarks", bookmark.id, { note })));
    if (isSaved) onClose();
  };

  return (
    <Sheet title={`Bookmark on page ${bookmark.page_no}`} onClose={saveAndClose}>
      <TextField
        label="Note"
        hint={`${draft.length} of ${MAX_BOOKMARK_NOTE_LENGTH} characters`}
        value={draft}
        maxLength={MAX_BOOKMARK_NOTE_LENGTH}
        multiline
        autoFocus
        onChangeText={setDraft}
        style={styles.input}
      />
      <Button label="Save note" onPress={saveAndClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { height: 96 },
});
