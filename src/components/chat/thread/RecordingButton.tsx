import { useEventListener } from "expo";
import { useAudioPlayer } from "expo-audio";
import { useEffect, useState, type ReactElement } from "react";

import { IconButton } from "@/src/components/ui/IconButton";
import { useSession } from "@/src/hooks/useSession";
import { useToast } from "@/src/hooks/useToast";
import { setAudioMode } from "@/src/services/recorder";
import { getRecordingUri } from "@/src/services/recordings";
import { stopSpeech } from "@/src/services/speech";

/** Plays `uri` while it is mounted, so that only a playing recording holds a native player. */
function ActivePlayback({ uri, onEnd }: { uri: string; onEnd: () => void }): ReactElement {
  const player = useAudioPlayer(uri);
  useEffect(() => {
    player.play();
  }, [player]);
  useEventListener(player, "playbackStatusUpdate", ({ didJustFinish }) => {
    if (didJustFinish) onEnd();
  });
  return <IconButton icon="stop" label="Stop" color="onFill" onPress={onEnd} />;
}

export function RecordingButton({ recordingName }: { recordingName: string }): ReactElement {
  const { store } = useSession();
  const { showToast, showError } = useToast();
  const [playingUri, setPlayingUri] = useState<string>();

  const playRecording = async (): Promise<void> => {
    const uri = await getRecordingUri(store, recordingName);
    if (!uri) return showToast("This recording isn't on this device.");
    await Promise.all([stopSpeech(), setAudioMode("playback")]);
    setPlayingUri(uri);
  };

  if (playingUri) return <ActivePlayback uri={playingUri} onEnd={() => setPlayingUri(undefined)} />;
  return (
    <IconButton
      icon="play"
      label="Play my recording"
      color="onFill"
      onPress={() => playRecording().catch(showError)}
    />
  );
}
