import { useState, type ReactElement } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";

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
/** Leaves room for the transcript in a wide window of little height. */
const MAX_HEIGHT_FRACTION = 0.4;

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
  const { height } = useWindowDimensions();
  const frameStyle = [styles.frame, { maxHeight: height * MAX_HEIGHT_FRACTION }];

  if (!isOnline || !playback || failure) {
    return <VideoNotice failure={failure} sourceUrl={sourceUrl} onRetry={() => setFailure(null)} />;
  }
  if (playback.kind === "youtube") {
    return (
      <View style={[frameStyle, styles.youTubeFrame]}>
        <YouTubePlayer videoId={playback.video_id} controller={controller} onFailure={setFailure} />
      </View>
    );
  }
  return (
    <View style={frameStyle}>
      <StreamPlayer
        url={Platform.OS === "web" ? playback.file_url : playback.adaptive_url}
        controller={controller}
        onFailure={setFailure}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    alignSelf: "center",
    aspectRatio: 16 / 9,
    backgroundColor: LETTERBOX_COLOR,
  },
  // Yoga derives the width from `minHeight` and `aspectRatio`, which can overflow the parent.
  youTubeFrame: { minHeight: MIN_YOUTUBE_HEIGHT, maxWidth: "100%" },
});
