import { File, Paths } from "expo-file-system";

import type { MediaStore } from "@/src/services/MediaStore";

function getFile(key: string): File {
  return new File(Paths.document, "media", key);
}

function findFile(key: string): File | undefined {
  const file = getFile(key);
  return file.exists ? file : undefined;
}

export function createDeviceMediaStore(): MediaStore {
  return {
    put: async (key, bytes) => {
      const file = getFile(key);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    },
    get: async (key) => findFile(key)?.bytes() ?? null,
    delete: async (key) => findFile(key)?.delete(),
    url: async (key) => findFile(key)?.uri ?? null,
  };
}
