import { useIsFocused } from "@react-navigation/native";
import { useAudioRecorder } from "expo-audio";
import { useEffectEvent, useLayoutEffect, useRef, useState } from "react";

import {
  findRecordingDefect,
  type RecordingDefect,
  type RecordingMeasurements,
} from "@/core/chat/recording";
import { MAX_AUDIO_DURATION_MS } from "@/core/contracts/tutor";
import { useIsAppActive } from "@/src/hooks/useIsAppActive";
import { useToast } from "@/src/hooks/useToast";
import {
  RECORDING_OPTIONS,
  startRecorder,
  type ActiveRecording,
  type FinishedRecording,
} from "@/src/services/recorder";
import { deleteTemporaryFile } from "@/src/services/recordingFiles";

/** Leaves time to stop the recorder before the file passes the limit. */
const AUTO_STOP_DURATION_MS = MAX_AUDIO_DURATION_MS - 200;
const NO_MEASUREMENTS: RecordingMeasurements = { durationMs: 0, levels: [] };

const RECORDER_FAILURE_MESSAGE = "The microphone isn't available. You can still type.";
const DEFECT_MESSAGES: Record<RecordingDefect, string> = {
  too_short: "Hold the microphone while you speak.",
  silent: "We didn't hear anything, so nothing was sent.",
};

/** `held` ends when the button is released, `hands_free` when it is pressed again. */
export type RecordingMode = "held" | "hands_free";

export type VoiceInput = {
  /** Undefined while not recording. */
  mode: RecordingMode | undefined;
  measurements: RecordingMeasurements;
  startRecording: (mode: RecordingMode) => void;
  finishRecording: () => void;
  cancelRecording: () => void;
};

type VoiceInputOptions = {
  onRecorded: (recording: FinishedRecording) => void;
  onStartFailed: () => void;
};

export function useVoiceInput({ onRecorded, onStartFailed }: VoiceInputOptions): VoiceInput {
  const { showToast } = useToast();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [mode, setMode] = useState<RecordingMode>();
  const [measurements, setMeasurements] = useState(NO_MEASUREMENTS);
  // A promise, because the button can be released before the recorder has started.
  const activeRecording = useRef<Promise<ActiveRecording> | null>(null);
  const lastStop = useRef<Promise<FinishedRecording | undefined>>(Promise.resolve(undefined));

  /** Resolves to undefined if the recorder failed to start or to stop. */
  const stopRecorder = (
    starting: Promise<ActiveRecording>,
  ): Promise<FinishedRecording | undefined> => {
    activeRecording.current = null;
    setMode(undefined);
    lastStop.current = starting.then((recording) => recording.stop()).catch(() => undefined);
    return lastStop.current;
  };

  const cancelRecording = async (): Promise<void> => {
    if (!activeRecording.current) return;
    const recording = await stopRecorder(activeRecording.current);
    if (recording) deleteTemporaryFile(recording.uri);
  };

  const finishRecording = async (): Promise<void> => {
    if (!activeRecording.current) return;
    const recording = await stopRecorder(activeRecording.current);
    if (!recording) {
      showToast(RECORDER_FAILURE_MESSAGE);
      return;
    }

    const defect = findRecordingDefect(recording);
    if (!defect) return onRecorded(recording);
    deleteTemporaryFile(recording.uri);
    showToast(DEFECT_MESSAGES[defect]);
  };

  const handleSample = (sample: RecordingMeasurements): void => {
    setMeasurements(sample);
    if (sample.durationMs >= AUTO_STOP_DURATION_MS) void finishRecording();
  };

  const startRecording = (newMode: RecordingMode): void => {
    if (activeRecording.current) return;
    setMode(newMode);
    setMeasurements(NO_MEASUREMENTS);
    // Android throws if the recorder is prepared before the previous recording has stopped.
    activeRecording.current = lastStop.current.then(() => startRecorder(recorder, handleSample));
    activeRecording.current.catch(() => {
      void cancelRecording();
      showToast(RECORDER_FAILURE_MESSAGE);
      onStartFailed();
    });
  };

  const isScreenFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const cancelOnLeave = useEffectEvent(cancelRecording);
  // A layout effect, so that its cleanup precedes the release of `recorder` on unmount.
  useLayoutEffect(() => () => void cancelOnLeave(), [isScreenFocused, isAppActive]);

  return { mode, measurements, startRecording, finishRecording, cancelRecording };
}
