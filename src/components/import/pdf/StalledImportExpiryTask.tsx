import { skipToken, useQuery } from "@tanstack/react-query";

import { expirePdfImportContract } from "@/core/contracts/pdf";
import { isPdfImportStalled } from "@/core/pdf/importRules";
import { useNow } from "@/src/hooks/useNow";
import { useStoreSelector } from "@/src/hooks/useRecords";
import { useServices } from "@/src/hooks/useServices";
import { useSession } from "@/src/hooks/useSession";

const RETRY_INTERVAL_MS = 60_000;

/** Has the server fail a PDF that a crash or a timeout left in the "processing" status. */
export function StalledImportExpiryTask(): null {
  const { api } = useServices();
  const { store } = useSession();
  const now = useNow();
  const stalledItemId = useStoreSelector(
    () => store.getRecords("libraryItems").find((item) => isPdfImportStalled(item, now))?.id,
  );

  const expireImport = async (itemId: string): Promise<null> => {
    const { records } = await api.call(expirePdfImportContract, { item_id: itemId });
    await store.applyServerRecords(records);
    return null;
  };

  useQuery({
    queryKey: ["expirePdfImport", stalledItemId],
    queryFn: stalledItemId ? () => expireImport(stalledItemId) : skipToken,
    refetchInterval: RETRY_INTERVAL_MS,
  });
  return null;
}
