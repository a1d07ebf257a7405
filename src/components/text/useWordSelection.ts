import { useState, useSyncExternalStore } from "react";

import { useSession } from "@/src/hooks/useSession";
import { useToast } from "@/src/hooks/useToast";

import { WordSelection, type SelectedWord } from "./WordSelection";

/**
 * Creates the selection that a screen passes to each `TappableText` and to its one `WordSheet`.
 * The object is stable, and a tap does not re-render the calling component.
 */
export function useWordSelection(options: { shouldSaveOnSelect: boolean }): WordSelection {
  const { store } = useSession();
  const { showError } = useToast();
  const [selection] = useState(() => new WordSelection(store, { ...options, onError: showError }));
  return selection;
}

/** Re-renders on each change of the selection. Returns null while the sheet is closed. */
export function useSelectedWord(selection: WordSelection): SelectedWord | null {
  return useSyncExternalStore(selection.subscribe, () => selection.getSelectedWord());
}
