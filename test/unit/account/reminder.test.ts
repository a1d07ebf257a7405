import { beforeEach, expect, test, vi } from "vitest";

import {
  cancelReminder,
  getReminderPermission,
  requestReminderPermission,
  scheduleReminder,
  subscribeToReminderPresses,
} from "@/src/services/reminder";

const device = vi.hoisted(() => ({}));

vi.mock("react-native", () => ({ Platform: { OS: "android" } }));
vi.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: "daily" },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async (id) => device.channelIds.add(id),
  getPermissionsAsync: async () => device.permission,
  requestPermissionsAsync: async () => (device.permission.granted = device.channelIds.size > 0),
  scheduleNotificationAsync: async (request) => device.requests.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (id) => device.requests.delete(id),
  getLastNotificationResponse: () => device.lastResponse,
  clearLastNotificationResponse: () => (device.lastResponse = null),
  addNotificationResponseReceivedListener: (listener) => (device.listener = listener),
}));

beforeEach(() => {
  Object.assign(device, {
    permission: { granted: false, canAskAgain: true },
    channelIds: new Set(),
    requests: new Map(),
    lastResponse: null,
    listener: undefined,
  });
});

function pressNotification() {
  const [request] = device.requests.values();
  device.lastResponse = { notification: { request } };
  device.listener?.(device.lastResponse);
}

test("a new time replaces the scheduled reminder", async () => {
  await scheduleReminder("19:00");
  await scheduleReminder("07:05");

  expect([...device.requests.values()]).toMatchObject([
    { trigger: { type: "daily", hour: 7, minute: 5 } },
  ]);
});

test("cancelling leaves nothing scheduled", async () => {
  await scheduleReminder("19:00");
  await cancelReminder();

  expect(device.requests.size).toBe(0);
});

test("the Android channel exists before permission is requested", async () => {
  await requestReminderPermission();

  expect(await getReminderPermission()).toBe("granted");
});

test("a final refusal differs from a permission that can still be requested", async () => {
  expect(await getReminderPermission()).toBe("requestable");

  device.permission.canAskAgain = false;

  expect(await getReminderPermission()).toBe("denied");
});

test("every press reaches the listener", async () => {
  const listener = vi.fn();
  await scheduleReminder("19:00");
  subscribeToReminderPresses(listener);

  pressNotification();
  pressNotification();

  expect(listener).toHaveBeenCalledTimes(2);
});

test("the press that launched the app is delivered once", async () => {
  const listener = vi.fn();
  await scheduleReminder("19:00");
  pressNotification();

  subscribeToReminderPresses(listener);
  subscribeToReminderPresses(listener);

  expect(listener).toHaveBeenCalledOnce();
});
