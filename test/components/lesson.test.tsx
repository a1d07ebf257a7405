import { EventEmitter } from "node:events";

import { act, screen, within } from "@testing-library/react-native";
import { useVideoPlayer } from "expo-video";
import { useImperativeHandle } from "react";
import { AppState } from "react-native";
import { WebView } from "react-native-webview";
import { PlayerState } from "react-native-youtube-bridge";

import { deriveId } from "@/core/records/ids";

import { openNewItem, pressElement } from "./support/openNewItem";

jest.mock("expo-video", () => ({ VideoView: "VideoView", useVideoPlayer: jest.fn() }));
jest.mock("react-native-webview", () => ({ WebView: jest.fn() }));

const CUE_TEXTS = ["Hola.", "Vamos al puerto.", "Adiós."];
const VIDEO_URL = "http://127.0.0.1/video.mp4";

function createCues(transaction, item_id) {
  CUE_TEXTS.forEach((text, index) => {
    const times = { start_ms: index * 4000, end_ms: index * 4000 + 3000 };
    transaction.create("transcriptCues", deriveId(item_id, index), { item_id, text, ...times });
  });
}

async function openLesson(playback) {
  const fields = { kind: "video", title: "El puerto", playback: JSON.stringify(playback) };
  const translateSentence = ({ text }) => ({ translation: `Translation of ${text}` });
  await openNewItem(fields, createCues, { translateSentence });
  await screen.findByTestId("current-cue");
}

function getCurrentCue() {
  return within(screen.getByTestId("current-cue"));
}

describe("with a stream", () => {
  let player;

  beforeEach(async () => {
    const emitter = new EventEmitter();
    player = {
      currentTime: 0,
      pause: jest.fn(),
      emit: (name, payload) => act(async () => emitter.emit(name, payload)),
      addListener: (name, listener) => {
        emitter.on(name, listener);
        return { remove: () => emitter.off(name, listener) };
      },
    };
    useVideoPlayer.mockReturnValue(player);
    await openLesson({ kind: "stream", adaptive_url: VIDEO_URL, file_url: VIDEO_URL });
    await player.emit("statusChange", { status: "readyToPlay" });
  });

  test("tapping a cue seeks the player", async () => {
    await pressElement(screen.getByLabelText("Go to 0:08"));

    expect(player.currentTime).toBe(8);
  });

  test("the cue at the player's time can be translated", async () => {
    await act(() => jest.advanceTimersByTimeAsync(5000));
    await player.emit("timeUpdate", { currentTime: 5 });

    await pressElement(screen.getByLabelText("Translate line"));

    expect(await getCurrentCue().findByText("Translation of Vamos al puerto.")).toBeOnTheScreen();
  });

  test("hidden text is revealed one line at a time", async () => {
    await pressElement(screen.getByText("Hide text"));
    expect(screen.queryByText("Hola")).not.toBeOnTheScreen();

    await pressElement(screen.getByText("Show this line"));

    expect(screen.getByText("Hola")).toBeOnTheScreen();
    expect(screen.queryByText("puerto")).not.toBeOnTheScreen();
  });

  test("a video that failed to load can be retried at the current cue", async () => {
    await player.emit("statusChange", { status: "error" });
    expect(screen.getByText(/The video won't play here/)).toBeOnTheScreen();
    await pressElement(screen.getByLabelText("Go to 0:08"));

    await pressElement(screen.getByText("Try again"));
    await player.emit("statusChange", { status: "readyToPlay" });

    expect(player.currentTime).toBe(8);
  });

  test("Make exercises pauses the video and opens the exercise setup", async () => {
    await pressElement(screen.getByText("Make exercises"));

    expect(player.pause).toHaveBeenCalled();
    expect(await screen.findByRole("radio", { name: /El puerto/ })).toBeChecked();
  });
});

describe("with YouTube's player", () => {
  const injectJavaScript = jest.fn();

  function postMessage(message) {
    const [{ onMessage }] = WebView.mock.lastCall;
    return act(async () => onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
  }

  function expectCommand(command, args) {
    const expectedJson = JSON.stringify({ command, args });
    expect(injectJavaScript).toHaveBeenCalledWith(expect.stringContaining(expectedJson));
  }

  beforeEach(async () => {
    WebView.mockImplementation(function MockWebView({ ref }) {
      useImperativeHandle(ref, () => ({ injectJavaScript }));
      return null;
    });
    AppState.currentState = "active";
    await openLesson({ kind: "youtube", video_id: "aB3_-xYz012" });
    await postMessage({ type: "ready", playerInfo: {} });
    await postMessage({ type: "stateChange", state: PlayerState.PLAYING });
  });

  test("tapping a cue seeks the player", async () => {
    await pressElement(screen.getByLabelText("Go to 0:08"));

    expectCommand("seekTo", [8, true]);
  });

  test("the video pauses when the app moves to the background", async () => {
    AppState.currentState = "background";
    const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);

    await act(async () => listeners.forEach((listener) => listener("background")));

    expectCommand("pause", []);
  });

  test("a video that forbids embedding says so", async () => {
    await postMessage({ type: "error", error: { code: 150 } });

    expect(screen.getByText(/This video only plays on its own site/)).toBeOnTheScreen();
  });
});
