import { act, screen, userEvent } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter } from "react-native";

import { renderAppWithoutProfile } from "./support/renderApp";

const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation();

function pressBackButton() {
  act(() => DeviceEventEmitter.emit("hardwareBackPress"));
}

test("the back button returns to the previous step", async () => {
  await renderAppWithoutProfile();
  await userEvent.press(await screen.findByText("Continue"));

  pressBackButton();

  expect(screen.getByText("1 / 3")).toBeOnTheScreen();
  expect(exitApp).not.toHaveBeenCalled();
});

test("the back button leaves the app from the first step", async () => {
  await renderAppWithoutProfile();
  await screen.findByText("1 / 3");

  pressBackButton();

  expect(exitApp).toHaveBeenCalled();
});
