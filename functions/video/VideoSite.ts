import type { VideoLink } from "@/core/video/links/VideoLink";
import type { Playback } from "@/core/video/playback";

export type CaptionTrack = {
  /** A BCP 47 tag, such as `pt-BR`. */
  languageTag: string;
  isAutomatic: boolean;
  url: string;
};

export type Video = {
  /** The same for every link to the video, so it identifies duplicates. */
  url: string;
  title: string | null;
  durationMs: number | null;
  playback: Playback | null;
  tracks: CaptionTrack[];
};

/** A site that lessons are imported from. Its methods reject with a `video_*` `AppError`. */
export type VideoSite = {
  acceptsLink: (link: VideoLink) => boolean;
  fetchVideo: (link: VideoLink) => Promise<Video>;
  /** Returns what can still be known about a video after `fetchVideo` was refused. */
  describeRefusedVideo: (link: VideoLink) => Promise<Pick<Video, "title" | "playback">>;
  /** Returns the track in a format that `parseCaptions` reads. */
  fetchCaptions: (track: CaptionTrack) => Promise<string>;
};
