import { createStore, del, get, set } from "idb-keyval";

import type { MediaStore } from "@/src/services/MediaStore";

export function createDeviceMediaStore(): MediaStore {
  const files = createStore("verbena-media", "files");
  return {
    put: (key, bytes) => set(key, new Blob([bytes.slice()]), files),
    get: async (key) => {
      const blob = await get<Blob>(key, files);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    delete: (key) => del(key, files),
    url: async (key) => {
      const blob = await get<Blob>(key, files);
      return blob ? URL.createObjectURL(blob) : null;
    },
  };
}
