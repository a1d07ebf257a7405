/** Also the most that playback can overshoot the end of a cue before it pauses there. */
export const TIME_UPDATE_INTERVAL_MS = 100;

/** The commands of a video player. It reports back through the controller's `handle*` methods. */
export type Player = {
  play: () => void;
  pause: () => void;
  seekTo: (positionMs: number) => void;
  setRate: (rate: number) => void;
  /** Resolves to undefined if the player does not answer. */
  getPositionMs: () => Promise<number | undefined>;
};

export type PlayerFailure = "load_failed" | "embedding_disabled";
