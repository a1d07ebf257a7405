import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";

import { PlaybackController } from "@/src/components/lesson/PlaybackController";

const CUES = [
  { start_ms: 0, end_ms: 5000, text: "A" },
  { start_ms: 3000, end_ms: 7000, text: "B" },
  { start_ms: 12_000, end_ms: 14_000, text: "C" },
  { start_ms: 14_000, end_ms: 16_000, text: "D" },
  { start_ms: 48_000, end_ms: 52_000, text: "E" },
];

let controller;
let player;

function openLesson(startMs = 0) {
  controller = new PlaybackController(CUES, 100_000, startMs);
  player = {
    play: vi.fn(),
    pause: vi.fn(),
    seekTo: vi.fn(),
    setRate: vi.fn(),
    getPositionMs: vi.fn(),
  };
  controller.setPlayer(player);
}

function loadLesson(startMs) {
  openLesson(startMs);
  controller.handleMediaLoaded();
  vi.advanceTimersByTime(5000);
}

function playThrough(...timesMs) {
  controller.handlePlayingChange(true);
  for (const timeMs of timesMs) controller.handleTimeUpdate(timeMs);
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe("the current cue", () => {
  test("is only the later of two overlapping cues", () => {
    loadLesson();
    controller.seekToCue(1);

    expect(controller.getState().cueIndex).toBe(1);
  });

  test("stays current during the gap after it", () => {
    loadLesson();
    playThrough(30_000);

    expect(controller.getState().cueIndex).toBe(3);
  });

  test("catches up with the player after the app was in the background", async () => {
    loadLesson();
    player.getPositionMs.mockResolvedValue(50_000);
    await controller.refreshPosition();

    expect(controller.getState()).toMatchObject({ cueIndex: 4, progress: 0.5 });
  });
});

describe("seeking", () => {
  test("moves the position and the cue of a paused video without playing it", () => {
    loadLesson(40_000);
    controller.seekToCue(2);

    expect(controller.getState()).toMatchObject({ positionMs: 12_000, cueIndex: 2 });
    expect(player.seekTo).toHaveBeenLastCalledWith(12_000);
    expect(player.play).not.toHaveBeenCalled();
  });

  test.each([
    ["from before the seek", 40_100],
    ["from a frame just before the cue", 11_960],
  ])("ignores a time update %s", (_name, timeMs) => {
    loadLesson(40_000);
    controller.seekToCue(2);
    playThrough(timeMs);

    expect(controller.getState().cueIndex).toBe(2);
  });

  test("ignores a step before the first cue", () => {
    loadLesson(1000);
    controller.seekByCues(-1);

    expect(controller.getState().positionMs).toBe(1000);
  });

  test("keeps the saved position while the player is loading", () => {
    openLesson(40_000);
    controller.handleTimeUpdate(0);
    controller.handleMediaLoaded();

    expect(player.seekTo.mock.calls).toEqual([[40_000]]);
  });

  test("restarts a finished video on play", () => {
    loadLesson(99_600);
    controller.play();

    expect(player.seekTo).toHaveBeenLastCalledWith(0);
  });
});

describe("pausing after each cue", () => {
  beforeEach(() => {
    loadLesson(13_900);
    controller.setShouldPauseAfterCue(true);
  });

  test("stays on the finished cue although playback overshot it", () => {
    playThrough(14_080);

    expect(player.pause).toHaveBeenCalledOnce();
    expect(controller.getState()).toMatchObject({ cueIndex: 2, isPlaying: false });
  });

  test("continues into the next cue on resume", () => {
    playThrough(14_080);
    playThrough(13_990, 14_090);

    expect(controller.getState()).toMatchObject({ cueIndex: 3, isPlaying: true });
  });

  test("does not undo a jump made with the player's own controls", () => {
    playThrough(49_000);

    expect(controller.getState()).toMatchObject({ cueIndex: 4, isPlaying: true });
  });
});

test("a rate chosen while paused is applied only when playback starts", () => {
  loadLesson();
  controller.setRate(0.75);
  expect(player.setRate).not.toHaveBeenCalled();

  controller.handlePlayingChange(true);
  expect(player.setRate).toHaveBeenCalledWith(0.75);
});
