import { z } from "zod";

import { parseJson } from "../parseJson";
import { YOUTUBE_ID_PATTERN } from "./links/youTubeLinks";

export const webUrlSchema = z.url({ protocol: /^https?$/ }).max(2000);

const playbackSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("youtube"), video_id: z.string().regex(YOUTUBE_ID_PATTERN) }),
  z.object({
    kind: z.literal("stream"),
    /** An HLS playlist if the site has one, else the same as `file_url`. */
    adaptive_url: webUrlSchema,
    /** A single file if the site has one, for browsers without HLS. */
    file_url: webUrlSchema,
  }),
]);

/** What the player plays. A library item stores it as JSON in its `playback` field. */
export type Playback = z.infer<typeof playbackSchema>;

/** Returns undefined if `json` is missing or invalid: the lesson then has only a transcript. */
export function parsePlayback(json: string | null): Playback | undefined {
  return json === null ? undefined : parseJson(json, playbackSchema);
}
