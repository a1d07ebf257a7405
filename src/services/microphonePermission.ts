import { getRecordingPermissionsAsync } from "expo-audio";

export type MicrophonePermission = { isDenied: boolean; canAskAgain: boolean };

/** Never prompts. `isDenied` is false while the learner has not been asked yet. */
export async function getMicrophonePermission(): Promise<MicrophonePermission> {
  const { status, canAskAgain } = await getRecordingPermissionsAsync();
  return { isDenied: status === "denied", canAskAgain };
}
