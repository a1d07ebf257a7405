import { useState, type ReactElement } from "react";

import type { LibraryItem } from "@/core/records/types";
import { ConfirmDialog } from "@/src/components/ui/ConfirmDialog";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { Sheet } from "@/src/components/ui/Sheet";
import { useWrite } from "@/src/hooks/useWrite";

import { RenameForm } from "./RenameForm";

type ItemMenuProps = { item: LibraryItem; onClose: () => void };

export function ItemMenu({ item, onClose }: ItemMenuProps): ReactElement {
  const write = useWrite();
  const [action, setAction] = useState<"rename" | "delete">();

  const deleteItem = async (): Promise<void> => {
    if (await write((transaction) => transaction.delete("libraryItems", item.id))) onClose();
  };

  if (action === "rename") {
    return (
      <Sheet title="Rename" onClose={onClose}>
        <RenameForm item={item} onSaved={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={item.title} hasRows onClose={onClose}>
      <MenuRow icon="pen" label="Rename" onPress={() => setAction("rename")} />
      <MenuRow icon="trash-alt" label="Delete" isDestructive onPress={() => setAction("delete")} />
      {action === "delete" && (
        <ConfirmDialog
          title="Delete from your library?"
          message={`“${item.title}” and its bookmarks will be removed from all your devices. The words you saved stay.`}
          confirmLabel="Delete"
          onConfirm={deleteItem}
          onCancel={onClose}
        />
      )}
    </Sheet>
  );
}
