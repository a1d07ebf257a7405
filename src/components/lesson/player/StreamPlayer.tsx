import { useEventListener } from "expo";
import { useVideoPlayer, VideoView, type VideoPlayer } from "expo-video";
import { useLayoutEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { PlaybackController } from "@/src/components/lesson/PlaybackController";

import { TIME_UPDATE_INTERVAL_MS, type PlayerFailure } from "./Player";

type StreamPlayerProps = {
  url: string;
  controller: PlaybackController;
  onFailure: (failure: PlayerFailure) => void;
};

/** Returns the function that disconnects the player again. */
function connectPlayer(player: VideoPlayer, controller: PlaybackController): () => void {
  // Android's default would change the pitch of speech along with its speed.
  player.preservesPitch = true;
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_MS / 1000;
  controller.setPlayer({
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: (positionMs) => {
      player.currentTime = positionMs / 1000;
    },
    setRate: (rate) => {
      player.playbackRate = rate;
    },
    getPositionMs: async () => player.currentTime * 1000,
  });

  return () => {
    controller.setPlayer(null);
    // The web player is never released, so its timer has to be stopped.
    player.timeUpdateEventInterval = 0;
  };
}

export function StreamPlayer({ url, controller, onFailure }: StreamPlayerProps): ReactElement {
  const player = useVideoPlayer(url);

  // A layout effect is cleaned up before `useVideoPlayer` releases the native player.
  useLayoutEffect(() => connectPlayer(player, controller), [player, controller]);

  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "readyToPlay") controller.handleMediaLoaded();
    if (status === "error") onFailure("load_failed");
  });
  useEventListener(player, "timeUpdate", ({ currentTime }) =>
    controller.handleTimeUpdate(currentTime * 1000),
  );
  useEventListener(player, "playingChange", ({ isPlaying }) =>
    controller.handlePlayingChange(isPlaying),
  );
  useEventListener(player, "playbackRateChange", ({ playbackRate }) =>
    controller.setRate(playbackRate),
  );

  return (
    <VideoView
      player={player}
      contentFit="contain"
      playsInline
      fullscreenOptions={{ enable: true }}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: "absolute", width: "100%", height: "100%" },
});
