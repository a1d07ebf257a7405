import { useEffect, useState, type ReactElement } from "react";
import { Platform } from "react-native";
import {
  PlayerState,
  useYouTubeEvent,
  useYouTubePlayer,
  YoutubeView,
  type YoutubePlayer,
} from "react-native-youtube-bridge";

import type { PlaybackController } from "@/src/components/lesson/PlaybackController";
import { useIsAppActive } from "@/src/hooks/useIsAppActive";

import { TIME_UPDATE_INTERVAL_MS, type Player, type PlayerFailure } from "./Player";

/** YouTube requires a WebView to send the application id as its referrer. A browser sends its own. */
const EMBED_ORIGIN = Platform.OS === "web" ? undefined : "https://app.verbena";
/** No error is reported if YouTube's script cannot be loaded. */
const READY_TIMEOUT_MS = 15_000;
const EMBEDDING_DISABLED_CODES = [101, 150];

type YouTubePlayerProps = {
  videoId: string;
  controller: PlaybackController;
  onFailure: (failure: PlayerFailure) => void;
};

function createPlayerAdapter(player: YoutubePlayer): Player {
  return {
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: (positionMs) => player.seekTo(positionMs / 1000, true),
    setRate: (rate) => player.setPlaybackRate(rate),
    getPositionMs: async () => {
      const seconds = await player.getCurrentTime();
      return seconds ? seconds * 1000 : undefined;
    },
  };
}

export function YouTubePlayer({
  videoId,
  controller,
  onFailure,
}: YouTubePlayerProps): ReactElement {
  const [startTime] = useState(() => Math.floor(controller.getState().positionMs / 1000));
  const player = useYouTubePlayer(videoId, {
    startTime,
    controls: true,
    playsinline: true,
    rel: false,
    origin: EMBED_ORIGIN,
  });
  const isAppActive = useIsAppActive();
  const isReady = useYouTubeEvent(player, "ready") !== null;
  const progress = useYouTubeEvent(player, "progress", TIME_UPDATE_INTERVAL_MS);

  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(() => onFailure("load_failed"), READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady, onFailure]);

  useEffect(() => {
    if (!isReady) return;
    controller.setPlayer(createPlayerAdapter(player));
    return () => controller.setPlayer(null);
  }, [isReady, player, controller]);

  useEffect(() => {
    if (progress) controller.handleTimeUpdate(progress.currentTime * 1000);
  }, [progress, controller]);

  // YouTube forbids background playback, and nothing pauses a WebView with the app.
  useEffect(() => {
    if (!isAppActive) controller.pause();
  }, [isAppActive, controller]);

  useYouTubeEvent(player, "stateChange", (state) => {
    // Seeking a video that has not started yet would start it.
    if (state === PlayerState.PLAYING) controller.handleMediaLoaded();
    if (state !== PlayerState.BUFFERING)
      controller.handlePlayingChange(state === PlayerState.PLAYING);
  });
  useYouTubeEvent(player, "playbackRateChange", (rate) => controller.setRate(rate));
  useYouTubeEvent(player, "error", ({ code }) =>
    onFailure(EMBEDDING_DISABLED_CODES.includes(code) ? "embedding_disabled" : "load_failed"),
  );

  return <YoutubeView player={player} webViewUrl={EMBED_ORIGIN} width="100%" height="100%" />;
}
