import fc from "fast-check";
import { expect, test } from "vitest";

import { parseVideoLink } from "@/core/video/links/parseVideoLink";

const ID = "aB3_-xYz01-";
const UUID = "9c9de5e8-0a1e-484a-b099-e80766180a6d";
const SHORT_UUID = "kkGMgK9ZtnKfYAgnEtQxbv";

test.each([
  `https://www.youtube.com/watch?v=${ID}`,
  `  youtube.com/watch?v=${ID}\n`,
  `HTTP://WWW.YouTube.com/watch?v=${ID}`,
  `https://m.youtube.com/watch?feature=share&v=${ID}&t=42s`,
  `https://music.youtube.com/watch?list=PL1&amp;v=${ID}`,
  `https://www.youtube.com/watch?v=${ID}?si=abc`,
  `https://www.youtube.com/#!v=${ID}`,
  `youtu.be/${ID}?si=abc`,
  `https://youtu.be/${ID}&t=4`,
  `https://youtube.com/shorts/${ID}?feature=share`,
  `https://www.youtube.com/live/${ID}/`,
  `<iframe src="https://www.youtube-nocookie.com/embed/${ID}"></iframe>`,
  `Watch "Node.js en 5 min." on YouTube: https://youtu.be/${ID}.`,
  `(https://youtu.be/${ID})`,
  `これ見て！https://youtu.be/${ID}。面白いよ`,
  `From https://youtube.com/@cuisine: https://youtu.be/${ID}`,
])("finds the YouTube video in %j", (text) => {
  expect(parseVideoLink(text).link).toEqual({
    site: "youtube",
    videoId: ID,
    url: `https://www.youtube.com/watch?v=${ID}`,
  });
});

test.each([
  [`https://tube.example/w/${SHORT_UUID}?start=1m`, `https://tube.example/w/${SHORT_UUID}`],
  [`tube.example/w/${SHORT_UUID};threadId=7`, `https://tube.example/w/${SHORT_UUID}`],
  [`http://Tube.Example/videos/watch/${UUID}/`, `https://tube.example/w/${UUID}`],
  ["https://tube.example:8443/videos/embed/42", "https://tube.example:8443/w/42"],
])("finds the PeerTube video in %j", (text, url) => {
  expect(parseVideoLink(text).link).toMatchObject({ site: "peertube", url });
});

test.each([
  ["", "video_link_invalid"],
  ["le marché du dimanche", "video_link_invalid"],
  ["https://tube.example:99999/w/1", "video_link_invalid"],
  ["https://www.youtube.com/", "video_link_incomplete"],
  ["https://youtu.be/aB3_", "video_link_incomplete"],
  [`https://youtu.be/${ID}x`, "video_link_incomplete"],
  ["https://tube.example/w/kkGMg", "video_link_incomplete"],
  ["https://www.youtube.com/playlist?list=PL1", "video_link_playlist"],
  ["https://www.youtube.com/watch?list=PL1", "video_link_playlist"],
  ["https://www.youtube.com/embed/videoseries?list=PL1", "video_link_playlist"],
  [`https://tube.example/w/p/${SHORT_UUID}`, "video_link_playlist"],
  ["youtube.com/@cuisine/videos", "video_link_channel"],
  ["https://www.youtube.com/channel/UC123", "video_link_channel"],
  ["https://tube.example/c/cuisine/videos", "video_link_channel"],
  ["https://vimeo.com/123456", "video_link_unsupported"],
  ["https://wiki.example/w/index.php?title=Pain", "video_link_unsupported"],
  [`https://youtube.com.other.example/watch?v=${ID}`, "video_link_unsupported"],
  [`https://not-youtube.com/watch?v=${ID}`, "video_link_unsupported"],
])("rejects %j as %s", (text, errorCode) => {
  expect(parseVideoLink(text)).toEqual({ errorCode });
});

test("arbitrary text around a link does not change the result", () => {
  const surroundingText = fc.string({ unit: "grapheme" });
  fc.assert(
    fc.property(surroundingText, surroundingText, (prefix, suffix) => {
      expect(parseVideoLink(`${prefix} youtu.be/${ID} ${suffix}`).link.videoId).toBe(ID);
    }),
  );
});
