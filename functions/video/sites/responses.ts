import { AppError } from "@/core/errors";
import type { TextResponse } from "@/functions/video/guardedFetcher";

/** Returns the body of a 200 response, and throws the matching `AppError` for any other status. */
export function getResponseText({ status, text }: TextResponse): string {
  if (status === 200) return text;
  throw new AppError(status >= 500 ? "video_site_unreachable" : "video_site_refused", { status });
}
