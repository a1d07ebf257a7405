import { parsePeerTubeLink } from "./peerTubeLinks";
import type { LinkParser, LinkResult, VideoSiteId } from "./VideoLink";
import { parseYouTubeLink } from "./youTubeLinks";
import { MAX_LINK_TEXT_LENGTH } from "../../contracts/video";

/** PeerTube is last because it accepts any host. */
const LINK_PARSERS: Record<VideoSiteId, LinkParser> = {
  youtube: parseYouTubeLink,
  peertube: parsePeerTubeLink,
};

/** A host after a scheme, or a dotted host without one, then an optional port, path and query. */
const URL_PATTERN =
  /(?:https?:\/\/[\w.-]+|(?:[a-z\d-]+\.)+(?:[a-z]{2,}|\d+))(?::\d+)?(?:[/?#][\w./?#&=%+~:;@!-]*)?/gi;
const TRAILING_PUNCTUATION_PATTERN = /[.?!:;]+$/;

function findUrls(text: string): URL[] {
  const candidates = text.replaceAll("&amp;", "&").match(URL_PATTERN) ?? [];
  return candidates
    .map((candidate) => candidate.replace(TRAILING_PUNCTUATION_PATTERN, ""))
    .map((candidate) => (/^https?:/i.test(candidate) ? candidate : `https://${candidate}`))
    .filter((candidate) => URL.canParse(candidate))
    .map((candidate) => new URL(candidate));
}

function parseUrl(url: URL): LinkResult | undefined {
  return Object.values(LINK_PARSERS)
    .map((parseLink) => parseLink(url))
    .find((result) => result !== undefined);
}

/** Finds the first video link in `text`, or the most specific reason why there is none. */
export function parseVideoLink(text: string): LinkResult {
  const urls = findUrls(text.slice(0, MAX_LINK_TEXT_LENGTH));
  if (urls.length === 0) return { errorCode: "video_link_invalid" };

  const results = urls.flatMap((url) => parseUrl(url) ?? []);
  return (
    results.find(({ link }) => link) ?? results.at(0) ?? { errorCode: "video_link_unsupported" }
  );
}
