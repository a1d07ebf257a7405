import { setAudioModeAsync } from "expo-audio";

let isAudioModeSet = false;

export function setAudioMode(mode: "recording" | "playback"): Promise<void> {
  isAudioModeSet = true;
  // iOS resets every omitted field, and throws for `allowsRecording` without `playsInSilentMode`.
  return setAudioModeAsync({ allowsRecording: mode === "recording", playsInSilentMode: true });
}

/** Replaces iOS's default audio session, which the silent switch mutes. Never ends a recording. */
export async function initializeAudioMode(): Promise<void> {
  if (!isAudioModeSet) await setAudioMode("playback");
}
