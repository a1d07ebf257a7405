import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";

import type { Fields, LibraryItem } from "@/core/records/types";
import type { Cue } from "@/core/video/cues";
import { useWrite } from "@/src/hooks/useWrite";
import { useAppNavigation } from "@/src/navigation/useAppNavigation";

import { PlaybackController } from "./PlaybackController";

/** How far the position must move before it is saved again. Each save starts a sync. */
const SAVE_DISTANCE_MS = { playing: 10_000, paused: 500, leaving: 1 };

/** Creates the lesson's controller, and saves its position to the item once it has moved. */
export function useLessonPlayback(
  item: LibraryItem,
  cues: readonly Cue[],
  startMs: number | undefined,
): PlaybackController {
  const navigation = useAppNavigation();
  const write = useWrite();
  const [controller] = useState(() => {
    const resumeMs = item.progress === 1 ? 0 : item.position_ms;
    const durationMs = item.duration_ms ?? cues[cues.length - 1].end_ms;
    return new PlaybackController(cues, durationMs, startMs ?? resumeMs);
  });

  const updateItem = useEffectEvent((fields: Partial<Fields<"libraryItems">>) => {
    void write((transaction) => transaction.update("libraryItems", item.id, fields));
  });

  useEffect(() => updateItem({ last_opened_at: Date.now() }), []);

  useEffect(
    () => navigation.addListener("blur", () => controller.pause()),
    [navigation, controller],
  );

  useEffect(() => {
    let savedPositionMs = controller.getState().positionMs;
    const savePosition = (trigger: keyof typeof SAVE_DISTANCE_MS): void => {
      const { positionMs, progress } = controller.getState();
      if (Math.abs(positionMs - savedPositionMs) < SAVE_DISTANCE_MS[trigger]) return;
      savedPositionMs = positionMs;
      updateItem({ position_ms: positionMs, progress });
    };

    const unsubscribe = controller.subscribe(() =>
      savePosition(controller.getState().isPlaying ? "playing" : "paused"),
    );
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void controller.refreshPosition();
      else savePosition("leaving");
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      savePosition("leaving");
    };
  }, [controller]);

  return controller;
}
