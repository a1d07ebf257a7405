import type { CallableOptions } from "firebase-functions/https";

import {
  addVideoLinkContract,
  getTargetLanguageContract,
  importVideoContract,
} from "@/core/contracts/video";
import { deriveProfileId } from "@/core/records/ids";
import { defineCallable, type Callable } from "@/functions/platform/callable";
import { loadRecord } from "@/functions/sync/recordQueries";

import { importVideo } from "./importVideo";
import type { VideoSite } from "./VideoSite";

/** An import can load both the YouTube client and the Japanese dictionary. */
const IMPORT_OPTIONS: CallableOptions = { memory: "1GiB", concurrency: 8 };

export function createVideoFunctions(sites: VideoSite[]): Record<string, Callable> {
  return {
    importVideo: defineCallable(
      importVideoContract,
      ({ userId, input }) => importVideo(sites, userId, input),
      IMPORT_OPTIONS,
    ),

    addVideoLink: defineCallable(
      addVideoLinkContract,
      async ({ userId, input }) => {
        const { status, title } = await importVideo(sites, userId, { ...input, captions: null });
        return { status, title };
      },
      IMPORT_OPTIONS,
    ),

    getTargetLanguage: defineCallable(getTargetLanguageContract, async ({ userId }) => {
      const profile = await loadRecord(userId, "profiles", deriveProfileId(userId));
      return { lang: profile?.target_lang ?? null };
    }),
  };
}
