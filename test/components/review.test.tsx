import { screen, userEvent } from "@testing-library/react-native";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { AccessibilityInfo } from "react-native";

import { renderApp } from "./support/renderApp";

jest.mock("expo-haptics");

test.each([
  ["Knew", NotificationFeedbackType.Success],
  ["Didn't know", NotificationFeedbackType.Warning],
])("%s plays the %s haptic", async (buttonLabel, expectedType) => {
  await renderApp("review");

  await userEvent.press(await screen.findByText(buttonLabel));

  await screen.findByText("Review complete");
  expect(notificationAsync.mock.calls).toEqual([[expectedType]]);
});

test("flipping a card shows its meaning and example", async () => {
  await renderApp("review");
  const flipButton = await screen.findByText("Show meaning");
  expect(screen.queryByText("lighthouse")).not.toBeOnTheScreen();

  await userEvent.press(flipButton);

  expect(screen.getByText("lighthouse")).toBeOnTheScreen();
  expect(screen.getByText("Vamos al faro.")).toBeOnTheScreen();
});

test("flipping a card announces its meaning", async () => {
  await renderApp("review");

  await userEvent.press(await screen.findByText("Show meaning"));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("lighthouse");
});
