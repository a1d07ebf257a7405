export type VideoSite = object;
