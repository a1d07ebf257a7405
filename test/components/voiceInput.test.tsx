import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Audio from "expo-audio";
import { File, Paths } from "expo-file-system";

import { renderApp } from "./support/renderApp";

const GRANTED = { granted: true, status: "granted", canAskAgain: true };
const DENIED = { granted: false, status: "denied", canAskAgain: true };
const BANNER_TEXT = /Microphone access is off/;

/** Follows Android's recorder, which cannot be prepared again until it has been stopped. */
function createRecorder() {
  const { uri } = new File(Paths.cache, "recording.m4a");
  let isPrepared = false;
  return {
    uri,
    async prepareToRecordAsync() {
      if (isPrepared) throw new Error("The recorder is already prepared");
      isPrepared = true;
    },
    record: jest.fn(() => new File(uri).write("audio")),
    stop: async () => (isPrepared = false),
    getStatus: () => ({ metering: -20, durationMillis: 1000 }),
  };
}

async function renderChat({ permission = GRANTED } = {}) {
  const recorder = createRecorder();
  const transcribe = jest.fn(() => ({ text: "Buenos días" }));
  jest.requireMock("expo-audio").useAudioRecorder = () => recorder;
  Audio.getRecordingPermissionsAsync.mockResolvedValue(permission);
  Audio.requestRecordingPermissionsAsync.mockResolvedValue(permission);
  await renderApp("chats/:conversation", { transcribe });
  await screen.findByText("Hola");
  return { recorder, transcribe };
}

async function recordMessage() {
  const button = screen.getByLabelText("Record a message");
  fireEvent(button, "responderGrant", { nativeEvent: { pageX: 300 } });
  await act(() => jest.advanceTimersByTimeAsync(100));
  fireEvent(button, "responderRelease");
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test("a recording is transcribed from its m4a file", async () => {
  const { transcribe } = await renderChat();

  await recordMessage();

  expect(transcribe.mock.lastCall[0]).toEqual({
    lang: "es",
    audio_base64: btoa("audio"),
    mime_type: "audio/mp4",
  });
});

test("the recorder works again after a failed start", async () => {
  const { recorder, transcribe } = await renderChat();
  recorder.record.mockImplementationOnce(() => {
    throw new Error("The microphone is in use");
  });
  await recordMessage();

  await recordMessage();

  expect(transcribe).toHaveBeenCalledTimes(1);
});

test("an expired one-time permission is requested again", async () => {
  const { transcribe } = await renderChat({ permission: DENIED });
  Audio.requestRecordingPermissionsAsync.mockResolvedValue(GRANTED);

  await recordMessage();

  expect(transcribe).toHaveBeenCalledTimes(1);
});

test("a refused permission request shows the banner", async () => {
  await renderChat({ permission: DENIED });

  await recordMessage();

  expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
});

test("a blocked permission shows the banner on opening", async () => {
  await renderChat({ permission: { ...DENIED, canAskAgain: false } });

  expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
});
