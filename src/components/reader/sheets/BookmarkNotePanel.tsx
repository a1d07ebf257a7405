import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MAX_BOOKMARK_NOTE_LENGTH } from "@/core/records/library";
import type { Bookmark } from "@/core/records/types";
import { Button } from "@/src/components/ui/Button";
import { SheetContent } from "@/src/components/ui/Sheet";
import { TextField } from "@/src/components/ui/TextField";
import { useWrite } from "@/src/hooks/useWrite";

type BookmarkNotePanelProps = { bookmark: Bookmark; onDone: () => void };

/** Saves each edit, so dismissing the sheet cannot lose the typed note. */
export function BookmarkNotePanel({ bookmark, onDone }: BookmarkNotePanelProps): ReactElement {
  const write = useWrite();
  const [text, setText] = useState(bookmark.note ?? "");

  const changeNote = (newText: string): void => {
    setText(newText);
    const note = newText.trim() || null;
    void write((transaction) => transaction.update("bookmarks", bookmark.id, { note }));
  };

  return (
    <SheetContent title={`Bookmark on page ${bookmark.page_no}`}>
      <TextField
        label="Note"
        hint={`${text.length} of ${MAX_BOOKMARK_NOTE_LENGTH} characters`}
        value={text}
        maxLength={MAX_BOOKMARK_NOTE_LENGTH}
        multiline
        autoFocus
        onChangeText={changeNote}
        style={styles.input}
      />
      <Button label="Done" onPress={onDone} />
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  input: { height: 96 },
});
