import { useState, type ReactElement } from "react";

import type { LibraryItem } from "@/core/records/types";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { Sheet } from "@/src/components/ui/Sheet";

import { DeleteConfirmation } from "./DeleteConfirmation";
import { RenameForm } from "./RenameForm";

type ItemMenuProps = { item: LibraryItem; onClose: () => void };

/** Each branch renders the same `Sheet`: iOS cannot swap two modals, or dismiss two, at once. */
export function ItemMenu({ item, onClose }: ItemMenuProps): ReactElement {
  const [action, setAction] = useState<"rename" | "delete">();

  if (action === "delete") {
    return (
      <Sheet title="Delete from your library?" onClose={onClose}>
        <DeleteConfirmation item={item} onDone={onClose} />
      </Sheet>
    );
  }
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
    </Sheet>
  );
}
