import { getRecordingPermissionsAsync } from "expo-audio";

/** Never prompts. False while the learner has not been asked yet. */
export async function isMicrophoneDenied(): Promise<boolean> {
  const { status } = await getRecordingPermissionsAsync();
  return status === "denied";
}
