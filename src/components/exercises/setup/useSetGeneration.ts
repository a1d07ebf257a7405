import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { generateExercisesContract, type ExerciseRequest } from "@/core/contracts/exercises";
import { assertEnoughWords } from "@/core/exercises/sourceLimits";
import { useServices } from "@/src/hooks/useServices";
import { useSession } from "@/src/hooks/useSession";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";

type SetGeneration = {
  isGenerating: boolean;
  readyCount: number;
  error: Error | null;
  /** Opens the new set. If the screen was left meanwhile, the set is only stored. */
  generateSet: (request: ExerciseRequest) => void;
  clearError: () => void;
};

export function useSetGeneration(): SetGeneration {
  const navigation = useAppNavigation();
  const { api } = useServices();
  const { store, syncEngine } = useSession();
  const [readyCount, setReadyCount] = useState(0);

  const { mutate, reset, isPending, isSuccess, error } = useMutation({
    mutationFn: async (request: ExerciseRequest) => {
      const { source } = request;
      if (source.kind === "words") {
        assertEnoughWords(store.getRecords("words").filter(({ lang }) => lang === source.lang));
      }
      setReadyCount(0);
      if (store.getUnsentChangeCount() > 0) await syncEngine.syncNow();
      const { set_id, records } = await api.stream(generateExercisesContract, request, (chunk) =>
        setReadyCount(chunk.ready_count),
      );
      await store.applyServerRecords(records);
      return set_id;
    },
  });

  return {
    isGenerating: isPending || isSuccess,
    readyCount,
    error,
    generateSet: (request) =>
      mutate(request, { onSuccess: (setId) => navigation.replace("ExerciseSet", { setId }) }),
    clearError: reset,
  };
}
