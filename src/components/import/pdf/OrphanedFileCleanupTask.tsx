import { useEffect } from "react";

import { useRecords } from "@/src/hooks/useRecords";
import { useServices } from "@/src/hooks/useServices";
import { useSession } from "@/src/hooks/useSession";
import { deleteOrphanedMediaFiles } from "@/src/services/mediaFiles";

/** Deletes the original file of an item that was deleted, on this device or on another. */
export function OrphanedFileCleanupTask(): null {
  const { mediaStore } = useServices();
  const { store } = useSession();
  const items = useRecords("libraryItems");

  useEffect(() => {
    // A failed deletion is retried after the next change to the library.
    if (mediaStore) deleteOrphanedMediaFiles(store, mediaStore).catch(() => undefined);
  }, [store, mediaStore, items]);
  return null;
}
