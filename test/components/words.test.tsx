import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { DeviceEventEmitter, Platform } from "react-native";

import { renderApp } from "./support/renderApp";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

async function longPressChatWord(word) {
  await renderApp("chats/:conversation");
  await userEvent.longPress(await screen.findByText(word));
}

test("a long press saves a word", async () => {
  await longPressChatWord("Hola");

  expect(await screen.findByText("Saved to Words")).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  test("the back button closes the word sheet and stays in the chat", async () => {
    await longPressChatWord("Hola");
    await screen.findByText("Saved to Words");

    act(() => DeviceEventEmitter.emit("hardwareBackPress"));

    expect(screen.queryByText("Saved to Words")).not.toBeOnTheScreen();
    expect(screen.getByLabelText("Message")).toBeOnTheScreen();
  });
}

test("an export shares a CSV file", async () => {
  await renderApp("words");

  await userEvent.press(await screen.findByLabelText("Export"));
  await userEvent.press(screen.getByText("CSV for Anki"));

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toContain('"faro","lighthouse"');
});
