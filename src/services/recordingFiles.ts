import { Directory, File, Paths } from "expo-file-system";

export type EncodedAudio = { base64: string; mimeType: string };

/** One account's audio files, by name. */
export type RecordingFiles = {
  save(name: string, temporaryUri: string): Promise<void>;
  read(name: string): Promise<EncodedAudio>;
  getUri(name: string): Promise<string>;
  delete(name: string): Promise<void>;
  deleteAll(): Promise<void>;
};

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function deleteTemporaryFile(uri: string): void {
  deleteIfExists(new File(uri));
}

export function openRecordingFiles(userId: string): RecordingFiles {
  // Absolute URIs are never stored, because iOS moves the app's container on each update.
  const directory = new Directory(Paths.document, "recordings", userId);
  const getFile = (name: string): File => new File(directory, `${name}.m4a`);

  return {
    async save(name, temporaryUri) {
      directory.create({ intermediates: true, idempotent: true });
      await new File(temporaryUri).move(getFile(name));
    },
    read: async (name) => ({ base64: await getFile(name).base64(), mimeType: "audio/mp4" }),
    getUri: async (name) => getFile(name).uri,
    delete: async (name) => deleteIfExists(getFile(name)),
    deleteAll: async () => deleteIfExists(directory),
  };
}
