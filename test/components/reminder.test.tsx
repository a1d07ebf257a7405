import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";

import { renderApp, renderSignedOutApp } from "./support/renderApp";

beforeEach(() => jest.clearAllMocks());

async function enableReminder(permission) {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  await renderApp("settings");
  await userEvent.press(await screen.findByText("Daily reminder"));
}

async function waitForScheduledRequest() {
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled());
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

test("enabling the reminder schedules a daily notification", async () => {
  await enableReminder({ granted: true });

  const { trigger } = await waitForScheduledRequest();

  expect(trigger).toMatchObject({ type: "daily", hour: 19, minute: 0 });
});

test("pressing the notification opens Review", async () => {
  await enableReminder({ granted: true });
  const request = await waitForScheduledRequest();
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  act(() => handleResponse({ notification: { request } }));

  expect(await screen.findByText("Show meaning")).toBeOnTheScreen();
});

test("a refused permission is explained", async () => {
  await enableReminder({ granted: false, canAskAgain: false });

  expect(await screen.findByText("Open phone settings")).toBeOnTheScreen();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test("a signed-out device cancels the reminder", async () => {
  await renderSignedOutApp("");
  await screen.findByText("Email me a code");

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalled();
});
