import type { Innertube, Types, YT } from "youtubei.js";
import { z } from "zod";

import { AppError, type ErrorCode } from "@/core/errors";
import { logError } from "@/functions/platform/logging";
import type { TextFetcher } from "@/functions/video/guardedFetcher";

import { getResponseText } from "./responses";

/** YouTube refuses its client types independently, so each is tried in turn. */
const CLIENTS: Types.InnerTubeClient[] = ["ANDROID", "IOS", "VISIONOS"];

/** Matched in order against the playability status followed by its English reason. */
const PLAYABILITY_ERRORS: [RegExp, ErrorCode][] = [
  [/not a bot|try again later/i, "video_site_refused"],
  [/^AGE_|inappropriate|confirm your age|age-restricted/i, "video_age_restricted"],
  [/private/i, "video_private"],
  // An outdated client also gets `ERROR`, which must count as a refusal.
  [/^ERROR.*(unavailable|removed|no longer available|any ?more)/i, "video_gone"],
  [/^UNPLAYABLE/, "video_restricted"],
];

const playabilitySchema = z.object({ status: z.string(), reason: z.string().optional() });
const playabilityErrorSchema = z.object({ info: playabilitySchema });

function createPlayabilityError(playability?: z.infer<typeof playabilitySchema>): AppError {
  const description = `${playability?.status} ${playability?.reason}`;
  const match = PLAYABILITY_ERRORS.find(([pattern]) => pattern.test(description));
  return new AppError(match?.[1] ?? "video_site_refused");
}

function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  // The library throws for the status `ERROR`, and returns every other status.
  const playability = playabilityErrorSchema.safeParse(error).data?.info;
  if (!playability) logError("YouTube's player response could not be parsed", error);
  return createPlayabilityError(playability);
}

/** With these options, creating the session makes no request. */
async function createSession(fetchText: TextFetcher): Promise<Innertube> {
  const youTube = await import("youtubei.js");
  return youTube.Innertube.create({
    lang: "en",
    retrieve_player: false,
    retrieve_innertube_config: false,
    generate_session_locally: true,
    enable_session_cache: false,
    fetch: async (input, init) => {
      const request = new Request(input, init);
      const response = await fetchText(request.url, {
        method: request.method,
        headers: Object.fromEntries(request.headers),
        body: request.body ? await request.text() : undefined,
      });
      return new Response(getResponseText(response));
    },
  });
}

/** Returns the player response of a playable video. */
export async function fetchPlayerInfo(
  fetchText: TextFetcher,
  videoId: string,
): Promise<YT.VideoInfo> {
  const session = await createSession(fetchText);
  for (const client of CLIENTS) {
    try {
      const info = await session.getBasicInfo(videoId, { client });
      if (info.playability_status?.status === "OK") return info;
      throw createPlayabilityError(info.playability_status);
    } catch (error) {
      const appError = toAppError(error);
      if (appError.code !== "video_site_refused") throw appError;
    }
  }
  throw new AppError("video_site_refused");
}
