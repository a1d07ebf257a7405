import { act, screen } from "@testing-library/react-native";
import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";

import { renderApp } from "./support/renderApp";

async function setAppState(state) {
  AppState.currentState = state;
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(state)));
}

test("an offline report from the background ends on return to the app", async () => {
  await renderApp("");
  await setAppState("background");
  const [emitNetworkState] = addNetworkStateListener.mock.lastCall;
  act(() => emitNetworkState({ isConnected: false }));
  expect(await screen.findByText("You're offline.")).toBeOnTheScreen();

  await setAppState("active");

  expect(screen.queryByText("You're offline.")).not.toBeOnTheScreen();
});
