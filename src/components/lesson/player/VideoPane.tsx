import { useState, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { parsePlayback } from "@/core/video/playback";
import type { PlaybackController } from "@/src/components/lesson/PlaybackController";
import { useIsOnline } from "@/src/hooks/useIsOnline";

import type { PlayerFailure } from "./Player";
import { StreamPlayer } from "./StreamPlayer";
import { VideoNotice } from "./VideoNotice";
import { YouTubePlayer } from "./YouTubePlayer";

const LETTERBOX_COLOR = "#1d2230";
/** The smallest embed that YouTube allows. */
const MIN_YOUTUBE_HEIGHT = 200;

type VideoPaneProps = {
  playbackJson: string | null;
  sourceUrl: string | null;
  controller: PlaybackController;
};

/** Mounts the player that the video needs, or says why it cannot play. */
export function VideoPane({ playbackJson, sourceUrl, controller }: VideoPaneProps): ReactElement {
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState<PlayerFailure | null>(null);
  const playback = parsePlayback(playbackJson);

  if (!isOnline || !playback || failure) {
    return <VideoNotice failure={failure} sourceUrl={sourceUrl} onRetry={() => setFailure(null)} />;
  }
  if (playback.kind === "youtube") {
    return (
      <View style={[styles.frame, styles.youTubeFrame]}>
        <YouTubePlayer videoId={playback.video_id} controller={controller} onFailure={setFailure} />
      </View>
    );
  }
  return (
    <View style={styles.frame}>
      <StreamPlayer
        url={Platform.OS === "web" ? playback.file_url : playback.adaptive_url}
        controller={controller}
        onFailure={setFailure}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: "100%", aspectRatio: 16 / 9, backgroundColor: LETTERBOX_COLOR },
  youTubeFrame: { minHeight: MIN_YOUTUBE_HEIGHT },
});
