import type { ReactElement } from "react";

import type { LibraryItem } from "@/core/records/types";
import { Button } from "@/src/components/ui/Button";
import { Text } from "@/src/components/ui/Text";
import { useAnnouncement } from "@/src/components/ui/useAnnouncement";
import { useWrite } from "@/src/hooks/useWrite";

type DeleteConfirmationProps = { item: LibraryItem; onDone: () => void };

export function DeleteConfirmation({ item, onDone }: DeleteConfirmationProps): ReactElement {
  const write = useWrite();
  const childRecordsName = item.kind === "video" ? "transcript" : "bookmarks";
  const message = `This removes “${item.title}” and its ${childRecordsName} from all your devices. The words you saved stay.`;
  useAnnouncement(message);

  const deleteItem = async (): Promise<void> => {
    const isDeleted = await write((transaction) => transaction.delete("libraryItems", item.id));
    if (isDeleted) onDone();
  };

  return (
    <>
      <Text color="muted">{message}</Text>
      <Button label="Delete" variant="destructive" onPress={deleteItem} />
      <Button label="Cancel" variant="text" onPress={onDone} />
    </>
  );
}
