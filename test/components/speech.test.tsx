import { act, screen, userEvent } from "@testing-library/react-native";
import * as Speech from "expo-speech";

import { listVoices } from "@/src/services/speech";

import { renderApp } from "./support/renderApp";

const VOICE = { identifier: "spain", language: "es-ES", quality: "Default" };

async function pressListen() {
  await renderApp("words/:word");
  await userEvent.press(await screen.findByLabelText("Listen"));
}

test("a speech engine that starts slowly still speaks", async () => {
  Speech.getAvailableVoicesAsync.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 3000, [VOICE])),
  );

  await pressListen();
  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(Speech.speak).toHaveBeenCalledWith("faro", expect.objectContaining({ voice: "spain" }));
});

test("a failed speech engine is reported", async () => {
  Speech.getAvailableVoicesAsync.mockRejectedValueOnce(new Error("Unable to get voices"));

  await pressListen();

  expect(await screen.findByText(/no Spanish voice/)).toBeOnTheScreen();
});

test.each([
  ["an Eloquence voice", { identifier: "com.apple.eloquence.es-ES.Rocko" }],
  ["a network voice", { identifier: "es-es-x-eea-network", quality: "Enhanced" }],
  ["a voice of another region", { identifier: "mexico", language: "es-MX", quality: "Enhanced" }],
])("%s is not the default", async (_name, fields) => {
  Speech.getAvailableVoicesAsync.mockResolvedValueOnce([{ ...VOICE, ...fields }, VOICE]);

  const [defaultVoice] = await listVoices("es");

  expect(defaultVoice).toBe(VOICE);
});
