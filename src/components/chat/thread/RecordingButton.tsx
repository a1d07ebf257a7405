import { useEventListener } from "expo";
import { useAudioPlayer } from "expo-audio";
import { useEffect, useState, type ReactElement } from "react";

import { IconButton } from "@/src/components/ui/IconButton";
import { useSession } from "@/src/hooks/useSession";
import { useToast } from "@/src/hooks/useToast";
import { initializeAudioMode } from "@/src/services/audioMode";
import { getRecordingUri } from "@/src/services/recordings";
import { stopSpeech } from "@/src/services/speech";

/** Plays `uri` while it is mounted, so that only a playing recording holds a native player. */
function ActivePlayback({ uri, onEnd }: { uri: string; onEnd: () => void }): null {
  // By default iOS deactivates the audio session at the end, which cuts off a new recording.
  const player = useAudioPlayer(uri, { keepAudioSessionActive: true });
  useEffect(() => {
    player.play();
  }, [player]);
  useEventListener(player, "playbackStatusUpdate", ({ didJustFinish }) => {
    if (didJustFinish) onEnd();
  });
  return null;
}

export function RecordingButton({ recordingName }: { recordingName: string }): ReactElement {
  const { store } = useSession();
  const { showError } = useToast();
  const [playingUri, setPlayingUri] = useState<string>();

  const playRecording = async (): Promise<void> => {
    const uri = await getRecordingUri(store, recordingName);
    await Promise.all([stopSpeech(), initializeAudioMode()]);
    setPlayingUri(uri);
  };
  const stopPlayback = (): void => setPlayingUri(undefined);

  return (
    <>
      <IconButton
        icon={playingUri ? "stop" : "play"}
        label={playingUri ? "Stop" : "Play my recording"}
        color="onFill"
        onPress={playingUri ? stopPlayback : () => playRecording().catch(showError)}
      />
      {playingUri ? <ActivePlayback uri={playingUri} onEnd={stopPlayback} /> : null}
    </>
  );
}
