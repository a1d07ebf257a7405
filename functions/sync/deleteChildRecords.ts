import { getChildLinks, type RecordKey } from "@/core/records/collections";
import { deleteDocuments } from "@/functions/platform/firebase";

import { getCollectionRef, loadStoredRecords } from "./recordQueries";

/** Children leave no tombstones: a device removes them when it sees their parent's. */
export async function deleteChildRecords(userId: string, parentKeys: RecordKey[]): Promise<void> {
  for (const parentKey of parentKeys) {
    const childLinks = getChildLinks(parentKey.collection);
    if (childLinks.length === 0) continue;

    const [parent] = await loadStoredRecords(userId, [parentKey]);
    if (!parent?.deleted) continue;

    for (const { child, foreignKey } of childLinks) {
      await deleteDocuments(getCollectionRef(userId, child).where(foreignKey, "==", parentKey.id));
    }
  }
}
