import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";

import { useIsAppActive } from "@/src/hooks/useIsAppActive";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useLocalValue, useRecords } from "@/src/hooks/useRecords";
import { useServices } from "@/src/hooks/useServices";
import { useSession } from "@/src/hooks/useSession";
import {
  backfillMeaning,
  getWordsWithoutMeaning,
  SKIPPED_WORD_IDS,
} from "@/src/services/meaningBackfill";
import { createMeaningQuery } from "@/src/services/meaningLookup";

// Longer than a step of extending a selection, which saves a word only to replace it.
const BASE_DELAY_MS = 1500;
const MAX_DELAY_MS = 30 * 60_000;
const BACKOFF_FACTOR = 4;

/** Looks up the words that were saved without a meaning. Reconnecting resets the backoff. */
export function MeaningBackfillTask(): ReactElement | null {
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  return isOnline && isAppActive ? <BackfillLoop /> : null;
}

function BackfillLoop(): null {
  const { api } = useServices();
  const { store } = useSession();
  const queryClient = useQueryClient();
  const [failureCount, setFailureCount] = useState(0);

  const words = getWordsWithoutMeaning(useRecords("words"), useLocalValue(SKIPPED_WORD_IDS));
  // Each failure moves on to the next word, so that one word cannot block the others.
  const word = words.at(failureCount % words.length);

  const backfillWord = useEffectEvent(() => {
    if (!word) return;
    backfillMeaning(store, word, (request) =>
      queryClient.fetchQuery(createMeaningQuery(api, request)),
    ).then(
      () => setFailureCount(0),
      () => setFailureCount((count) => count + 1),
    );
  });

  const wordId = word?.id;
  useEffect(() => {
    if (!wordId) return;
    const delayMs = Math.min(BASE_DELAY_MS * BACKOFF_FACTOR ** failureCount, MAX_DELAY_MS);
    const timer = setTimeout(() => backfillWord(), delayMs);
    return () => clearTimeout(timer);
  }, [wordId, failureCount]);

  return null;
}
