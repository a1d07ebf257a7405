import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEventAsync, screen, userEvent, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { renderApp, renderSignedOutApp } from "./support/renderApp";

async function enableReminder(permission) {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  await renderApp("settings");
  await userEvent.press(await screen.findByText("Daily reminder"));
}

async function waitForScheduledRequest() {
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled());
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

/** Android opens a dialog, and iOS has an inline control. */
async function pickTime(date) {
  if (Platform.OS === "android") {
    await userEvent.press(screen.getByText("Time"));
    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    await act(async () => onValueChange({}, date));
  } else {
    await fireEventAsync(screen.getByLabelText("Reminder time"), "valueChange", {}, date);
  }
}

test("enabling the reminder schedules a daily notification", async () => {
  await enableReminder({ granted: true });

  const { trigger } = await waitForScheduledRequest();

  expect(trigger).toMatchObject({ type: "daily", hour: 19, minute: 0 });
});

test("picking a time reschedules the notification", async () => {
  await enableReminder({ granted: true });
  await waitForScheduledRequest();
  Notifications.scheduleNotificationAsync.mockClear();

  await pickTime(new Date(2027, 0, 1, 7, 45));

  const { trigger } = await waitForScheduledRequest();
  expect(trigger).toMatchObject({ hour: 7, minute: 45 });
});

test("pressing the notification opens Review", async () => {
  await enableReminder({ granted: true });
  const request = await waitForScheduledRequest();
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  act(() => handleResponse({ notification: { request } }));

  expect(await screen.findByText("Show meaning")).toBeOnTheScreen();
});

test("launching the app from the notification opens Review", async () => {
  const request = { identifier: "daily-review" };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });

  await renderApp("");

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
