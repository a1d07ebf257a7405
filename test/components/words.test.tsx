import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { setAudioModeAsync } from "expo-audio";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { openAccountStore } from "@/src/storage/accountStore";

import { renderApp } from "./support/renderApp";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

test("a long press saves a word", async () => {
  const { store } = await renderApp("chats/:conversation");

  await userEvent.longPress(await screen.findByText("Hola"));

  expect(await screen.findByText("Saved to Words")).toBeOnTheScreen();
  const reopenedStore = await openAccountStore(store.userId);
  expect(reopenedStore.getRecords("words")).toContainEqual(
    expect.objectContaining({ term: "Hola", example: "¡Hola!" }),
  );
});

test("a word is audible with the silent switch on", async () => {
  await renderApp("words/:word");

  await userEvent.press(await screen.findByLabelText("Listen"));

  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({ playsInSilentMode: true });
});

test("an export shares a CSV file", async () => {
  await renderApp("words");

  await userEvent.press(await screen.findByLabelText("Export"));
  await userEvent.press(screen.getByText("CSV for Anki"));

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toContain('"faro","lighthouse"');
});
