import { useSyncExternalStore } from "react";

import type { PlaybackController, PlaybackState } from "./PlaybackController";

/** Re-renders when the selected value changes. `select` must return a primitive. */
export function usePlaybackState<T>(
  controller: PlaybackController,
  select: (state: PlaybackState) => T,
): T {
  return useSyncExternalStore(controller.subscribe, () => select(controller.getState()));
}
