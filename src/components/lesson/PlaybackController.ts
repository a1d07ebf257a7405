import { findCueIndex, type Cue } from "@/core/video/cues";
import { getVideoProgress } from "@/core/video/progress";
import { Observable } from "@/src/storage/Observable";

import type { Player } from "./player/Player";

/** A player lands on a frame near the requested time. */
const SEEK_TOLERANCE_MS = 500;
/** How long a player may keep reporting its position from before a seek. */
const SEEK_TIMEOUT_MS = 1000;
/** A larger step between two time updates is a jump, not playback. */
const MAX_PLAYBACK_STEP_MS = 1500;

export type PlaybackState = {
  positionMs: number;
  progress: number;
  cueIndex: number;
  hasPlayer: boolean;
  isPlaying: boolean;
  rate: number;
  shouldPauseAfterCue: boolean;
  /** Whether the transcript scrolls to keep the current cue in view. */
  isFollowing: boolean;
};

/**
 * The playback state of a lesson, which also works without a player. It lives outside React state,
 * so that a time update re-renders only the components whose selected value has changed.
 */
export class PlaybackController extends Observable {
  readonly cues: readonly Cue[];

  private readonly durationMs: number;
  private state: PlaybackState;
  private player: Player | null = null;
  private isMediaLoaded = false;
  private seekDeadline: number | null = null;

  constructor(cues: readonly Cue[], durationMs: number, startMs: number) {
    super();
    this.cues = cues;
    this.durationMs = durationMs;
    this.state = {
      ...this.describePosition(startMs),
      hasPlayer: false,
      isPlaying: false,
      rate: 1,
      shouldPauseAfterCue: false,
      isFollowing: true,
    };
  }

  getState(): PlaybackState {
    return this.state;
  }

  play(): void {
    if (this.state.progress === 1) this.seekTo(0);
    this.player?.play();
  }

  pause(): void {
    this.player?.pause();
    this.updateState({ isPlaying: false });
  }

  /** Ignores an index outside the transcript. */
  seekToCue(cueIndex: number): void {
    if (cueIndex < 0 || cueIndex >= this.cues.length) return;
    this.seekTo(this.cues[cueIndex].start_ms);
    this.setIsFollowing(true);
  }

  seekByCues(cueCount: number): void {
    this.seekToCue(this.state.cueIndex + cueCount);
  }

  replayCue(): void {
    this.seekToCue(this.state.cueIndex);
    this.player?.play();
  }

  setRate(rate: number): void {
    if (rate === this.state.rate) return;
    this.updateState({ rate });
    this.applyRate();
  }

  setShouldPauseAfterCue(shouldPauseAfterCue: boolean): void {
    this.updateState({ shouldPauseAfterCue });
  }

  setIsFollowing(isFollowing: boolean): void {
    if (isFollowing !== this.state.isFollowing) this.updateState({ isFollowing });
  }

  setPlayer(player: Player | null): void {
    this.player = player;
    this.isMediaLoaded = false;
    this.updateState({ hasPlayer: player !== null, isPlaying: false });
  }

  /** Reads the player's position, for use after a period without time updates. */
  async refreshPosition(): Promise<void> {
    const positionMs = await this.player?.getPositionMs();
    if (positionMs !== undefined) this.handleTimeUpdate(positionMs);
  }

  /** Moves a new player to the current position. Its time updates count only from here on. */
  handleMediaLoaded(): void {
    if (this.isMediaLoaded) return;
    this.isMediaLoaded = true;
    this.seekTo(this.state.positionMs);
  }

  handlePlayingChange(isPlaying: boolean): void {
    this.updateState({ isPlaying });
    this.applyRate();
  }

  handleTimeUpdate(reportedMs: number): void {
    const timeMs = Math.max(0, Math.round(reportedMs));
    if (!this.isMediaLoaded || timeMs === this.state.positionMs || this.isSeeking(timeMs)) return;
    this.seekDeadline = null;

    const pauseTimeMs = this.findCrossedPauseTime(timeMs);
    if (pauseTimeMs === undefined) {
      this.updateState(this.describePosition(timeMs));
    } else {
      this.pause();
      this.seekTo(pauseTimeMs);
    }
  }

  /** Whether `timeMs` predates the last seek, or is only the frame on which that seek landed. */
  private isSeeking(timeMs: number): boolean {
    if (this.seekDeadline === null) return false;
    const offsetMs = timeMs - this.state.positionMs;
    if (Math.abs(offsetMs) > SEEK_TOLERANCE_MS) return Date.now() < this.seekDeadline;
    return offsetMs < 0 || !this.state.isPlaying;
  }

  /** Returns the current cue's last millisecond, if playback has just passed it and must pause. */
  private findCrossedPauseTime(timeMs: number): number | undefined {
    const { positionMs, cueIndex, isPlaying, shouldPauseAfterCue } = this.state;
    const pauseTimeMs = this.cues[cueIndex].end_ms - 1;
    const isPlaybackStep = isPlaying && timeMs - positionMs <= MAX_PLAYBACK_STEP_MS;
    const hasCrossed = positionMs < pauseTimeMs && pauseTimeMs <= timeMs;
    return shouldPauseAfterCue && isPlaybackStep && hasCrossed ? pauseTimeMs : undefined;
  }

  private seekTo(positionMs: number): void {
    this.seekDeadline = Date.now() + SEEK_TIMEOUT_MS;
    this.updateState(this.describePosition(positionMs));
    if (this.isMediaLoaded) this.player?.seekTo(positionMs);
  }

  /** On iOS, setting the rate of a paused player starts it. */
  private applyRate(): void {
    if (this.state.isPlaying) this.player?.setRate(this.state.rate);
  }

  private describePosition(
    positionMs: number,
  ): Pick<PlaybackState, "positionMs" | "progress" | "cueIndex"> {
    return {
      positionMs,
      progress: getVideoProgress(positionMs, this.durationMs),
      cueIndex: findCueIndex(this.cues, positionMs),
    };
  }

  private updateState(state: Partial<PlaybackState>): void {
    this.state = { ...this.state, ...state };
    this.notifyListeners();
  }
}
