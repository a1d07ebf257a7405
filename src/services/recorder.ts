import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
} from "expo-audio";

import { normalizeInputLevel, type RecordingMeasurements } from "@/core/chat/recording";
import { MAX_AUDIO_DURATION_MS } from "@/core/contracts/tutor";

import { setAudioMode } from "./audioMode";
import { stopSpeech } from "./speech";

const SAMPLE_INTERVAL_MS = 50;

/** AAC in m4a. `LOW_QUALITY` is 3gp on Android, which speech servers reject. */
export const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

/** `uri` is a temporary file, which the caller must save or delete. */
export type FinishedRecording = RecordingMeasurements & { uri: string };

export type ActiveRecording = { stop: () => Promise<FinishedRecording> };

async function ensureMicrophonePermission(): Promise<void> {
  // Checked first, because a request can pause the Android activity and so end the touch.
  if ((await getRecordingPermissionsAsync()).granted) return;
  const { granted, status } = await requestRecordingPermissionsAsync();
  if (!granted) throw new Error(`Microphone permission status is "${status}"`);
}

async function stopRecorder(recorder: AudioRecorder): Promise<void> {
  try {
    await recorder.stop();
  } finally {
    await setAudioMode("playback");
  }
}

export async function startRecorder(
  recorder: AudioRecorder,
  onSample: (measurements: RecordingMeasurements) => void,
): Promise<ActiveRecording> {
  await ensureMicrophonePermission();
  await stopSpeech();
  await setAudioMode("recording");
  try {
    // Without options, iOS would overwrite the previous recording's file.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record();
  } catch (error) {
    // On Android, only `stop` resets a prepared recorder, which cannot be prepared again.
    await stopRecorder(recorder);
    throw error;
  }

  let measurements: RecordingMeasurements = { durationMs: 0, levels: [] };
  const sampleTimer = setInterval(() => {
    const { durationMillis, metering } = recorder.getStatus();
    measurements = {
      durationMs: Math.min(durationMillis, MAX_AUDIO_DURATION_MS),
      levels: [...measurements.levels, normalizeInputLevel(metering)],
    };
    onSample(measurements);
  }, SAMPLE_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(sampleTimer);
      await stopRecorder(recorder);
      if (!recorder.uri) throw new Error("recorder.uri is null after recorder.stop()");
      return { ...measurements, uri: recorder.uri };
    },
  };
}
