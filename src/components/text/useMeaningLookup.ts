import { useQuery } from "@tanstack/react-query";

import type { LookupRequest, Meaning } from "@/core/contracts/dictionary";
import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useProfile } from "@/src/hooks/useRecords";
import { useServices } from "@/src/hooks/useServices";
import { createMeaningQuery } from "@/src/services/meaningLookup";

export type MeaningLookup =
  | { status: "found"; meaning: Meaning }
  | { status: "failed"; error: unknown; retry: () => void }
  | { status: "loading" | "offline" | "unknown" };

export function describeLookup(lookup: MeaningLookup): string {
  switch (lookup.status) {
    case "found":
      return lookup.meaning.translation;
    case "loading":
      return "Looking it up…";
    case "offline":
      return "The meaning will appear when you're back online.";
    case "unknown":
      return "No meaning found.";
    case "failed":
      return getErrorMessage(lookup.error);
  }
}

/** Looks a term up in the dictionary. While `isEnabled` is false, it only reads the cache. */
export function useMeaningLookup(
  request: Omit<LookupRequest, "native_lang">,
  isEnabled: boolean,
): MeaningLookup {
  const { api } = useServices();
  const { native_lang } = useProfile();
  const isOnline = useIsOnline();
  const { data, error, refetch } = useQuery({
    ...createMeaningQuery(api, { ...request, native_lang }),
    enabled: isEnabled && isOnline,
  });

  if (data) return { status: "found", meaning: data };
  if (data === null) return { status: "unknown" };
  if (!isOnline) return { status: "offline" };
  return error ? { status: "failed", error, retry: () => void refetch() } : { status: "loading" };
}
