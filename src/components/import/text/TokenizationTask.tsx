import { useQuery } from "@tanstack/react-query";

import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useLocalValue } from "@/src/hooks/useRecords";
import { useServices } from "@/src/hooks/useServices";
import { useSession } from "@/src/hooks/useSession";
import { tokenizeItemPages, UNTOKENIZED_ITEM_IDS } from "@/src/services/textImport";

/** Fetches word boundaries behind the open reader, one item at a time, retrying with backoff. */
export function TokenizationTask(): null {
  const { api } = useServices();
  const { store } = useSession();
  const isOnline = useIsOnline();
  const itemIds = useLocalValue(UNTOKENIZED_ITEM_IDS);

  useQuery({
    queryKey: ["tokenizeItemPages", itemIds[0]],
    queryFn: () => tokenizeItemPages(store, api, itemIds[0]).then(() => true),
    enabled: isOnline && itemIds.length > 0,
    retry: true,
  });
  return null;
}
