import { z } from "zod";

import type { LocalValue } from "@/src/storage/localValues";
import type { RecordStore } from "@/src/storage/RecordStore";

const recordingEntrySchema = z.object({
  /** The file name, which is also the `audio_url` of the spoken turn. */
  name: z.string(),
  conversationId: z.string(),
});
type RecordingEntry = z.infer<typeof recordingEntrySchema>;

/** The recordings that are on this device. */
export const RECORDING_INDEX: LocalValue<RecordingEntry[]> = {
  key: "recordings",
  schema: z.array(recordingEntrySchema),
  defaultValue: [],
};

export function findRecordingEntry(
  store: RecordStore,
  name: string | null,
): RecordingEntry | undefined {
  return store.getLocalValue(RECORDING_INDEX).find((entry) => entry.name === name);
}
