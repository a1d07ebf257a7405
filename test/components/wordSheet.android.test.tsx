import { act, screen, userEvent } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { renderApp } from "./support/renderApp";

test("the back button closes the word sheet and stays in the chat", async () => {
  await renderApp("chats/:conversation");
  await userEvent.longPress(await screen.findByText("Hola"));
  await screen.findByText("Saved to Words");

  act(() => DeviceEventEmitter.emit("hardwareBackPress"));

  expect(screen.queryByText("Saved to Words")).not.toBeOnTheScreen();
  expect(screen.getByLabelText("Message")).toBeOnTheScreen();
});
