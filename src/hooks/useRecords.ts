import { useQuery } from "@tanstack/react-query";
import { createContext, use, useSyncExternalStore } from "react";

import type { LiveRecord, Profile } from "@/core/records/types";
import type { LocalValue } from "@/src/storage/localValues";
import type { EagerCollectionName, LazyCollectionName } from "@/src/storage/partitionStorage";
import type { RecordStore } from "@/src/storage/RecordStore";

import { useSession } from "./useSession";

/** Whether the components below re-render on store changes. They catch up when it turns true. */
export const StoreSubscriptionContext = createContext(true);

function skipSubscription(): () => void {
  return () => undefined;
}

/** Re-renders when the selected value changes. `select` must not build a new object or array. */
export function useStoreSelector<T>(select: (store: RecordStore) => T): T {
  const { store } = useSession();
  const subscribe = use(StoreSubscriptionContext) ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => select(store));
}

export function useRecords<C extends EagerCollectionName>(collection: C): readonly LiveRecord<C>[] {
  return useStoreSelector((store) => store.getRecords(collection));
}

export function useRecord<C extends EagerCollectionName>(
  collection: C,
  id: string | null | undefined,
): LiveRecord<C> | undefined {
  return useStoreSelector((store) => (id ? store.getRecord(collection, id) : undefined));
}

/** Returns a parent's messages, pages or cues in no particular order; undefined while they load. */
export function useChildRecords<C extends LazyCollectionName>(
  collection: C,
  parentId: string,
): readonly LiveRecord<C>[] | undefined {
  const { store } = useSession();
  useQuery({
    queryKey: ["childRecordCount", collection, parentId],
    queryFn: async () => (await store.loadChildRecords(collection, parentId)).length,
    notifyOnChangeProps: ["error"],
    throwOnError: true,
  });
  return useStoreSelector(() => store.getChildRecords(collection, parentId));
}

export function useLocalValue<T>(definition: LocalValue<T>): T {
  return useStoreSelector((store) => store.getLocalValue(definition));
}

/** For the screens after onboarding, which always have a profile. */
export function useProfile(): Profile {
  return useRecords("profiles")[0];
}
