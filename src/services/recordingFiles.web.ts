import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { fromByteArray } from "base64-js";
import { z } from "zod";

import type { EncodedAudio, RecordingFiles } from "./recordingFiles";

const encodedAudioSchema = z.object({ base64: z.string(), mimeType: z.string() });

export function deleteTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
}

/** The recorder's blob URL does not survive a reload, so the audio is copied to IndexedDB. */
export function openRecordingFiles(userId: string): RecordingFiles {
  const storage = createAsyncStorage(`verbena-recordings-${userId}`);
  const readAudio = async (name: string): Promise<EncodedAudio> =>
    encodedAudioSchema.parse(JSON.parse((await storage.getItem(name)) ?? "null"));

  return {
    async save(name, temporaryUri) {
      const blob = await (await fetch(temporaryUri)).blob();
      const base64 = fromByteArray(new Uint8Array(await blob.arrayBuffer()));
      await storage.setItem(name, JSON.stringify({ base64, mimeType: blob.type }));
      deleteTemporaryFile(temporaryUri);
    },
    read: readAudio,
    async getUri(name) {
      const { base64, mimeType } = await readAudio(name);
      return `data:${mimeType};base64,${base64}`;
    },
    delete: (name) => storage.removeItem(name),
    deleteAll: () => storage.clear(),
  };
}
