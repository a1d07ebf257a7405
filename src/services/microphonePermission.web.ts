/** In a browser, expo-audio's `getRecordingPermissionsAsync` prompts if the state is undecided. */
export async function isMicrophoneDenied(): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name: "microphone" });
  return state === "denied";
}
