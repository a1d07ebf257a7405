import type { MicrophonePermission } from "./microphonePermission";

/** In a browser, expo-audio's `getRecordingPermissionsAsync` prompts if the state is undecided. */
export async function getMicrophonePermission(): Promise<MicrophonePermission> {
  const { state } = await navigator.permissions.query({ name: "microphone" });
  return { isDenied: state === "denied", canAskAgain: state === "prompt" };
}
