import { Asset } from "expo-asset";

import { SAMPLE_PDF_FILE_KEY } from "@/dev/samples/samplePdf";
import type { MediaStore } from "@/src/services/MediaStore";

import { createDeviceMediaStore } from "./deviceMediaStore";

async function getSamplePdfUrl(): Promise<string | null> {
  const [asset] = await Asset.loadAsync(require("../samples/la-llave-del-faro.pdf"));
  return asset.localUri;
}

/** Keeps files on the device. The seeded PDF was never imported, so its original is an asset. */
export function createLocalMediaStore(): MediaStore {
  const deviceStore = createDeviceMediaStore();
  return {
    ...deviceStore,
    url: (key) => (key === SAMPLE_PDF_FILE_KEY ? getSamplePdfUrl() : deviceStore.url(key)),
  };
}
