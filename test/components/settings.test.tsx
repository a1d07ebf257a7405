import { screen, userEvent } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";

import { getErrorMessage } from "@/core/errorMessages/getErrorMessage";
import { AppError } from "@/core/errors";
import { openRecordingFiles } from "@/src/services/recordingFiles";

import { renderApp } from "./support/renderApp";

async function signOut() {
  await userEvent.press(await screen.findByText("Sign out"));
  await userEvent.press(await screen.findByText("Sign out anyway"));
  await screen.findByText("Email me a code");
}

async function createRecordingFile(userId) {
  const temporaryFile = new File(Paths.cache, "recording.m4a");
  temporaryFile.create();
  const recordingFiles = openRecordingFiles(userId);
  await recordingFiles.save("turn", temporaryFile.uri);
  return new File(await recordingFiles.getUri("turn"));
}

test.each([
  ["Upgrade to Plus", /Not purchased.*your plan is unchanged/],
  ["Restore purchase", /Not purchased.*no purchase to restore/],
])("the store's refusal of %s is explained", async (buttonLabel, expectedText) => {
  await renderApp("settings/plan");

  await userEvent.press(await screen.findByText(buttonLabel));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("signing out deletes the account's PDF files", async () => {
  const { mediaStore } = await renderApp("settings");
  expect(await mediaStore.get("book.pdf")).not.toBeNull();

  await signOut();

  expect(await mediaStore.get("book.pdf")).toBeNull();
});

test("signing out deletes the account's recordings", async () => {
  const { store } = await renderApp("settings");
  const recordingFile = await createRecordingFile(store.userId);
  expect(recordingFile.exists).toBe(true);

  await signOut();

  expect(recordingFile.exists).toBe(false);
});

test("a tap dismisses the toast of a failed sync", async () => {
  const toastMessage = getErrorMessage(new AppError("network_unavailable"));
  await renderApp("settings");
  await userEvent.press(await screen.findByText("Sync now"));

  await userEvent.press(await screen.findByText(toastMessage));

  expect(screen.queryByText(toastMessage)).not.toBeOnTheScreen();
});

test("the Plan screen shows today's use of the allowance", async () => {
  await renderApp("settings/plan", { getAllowance: () => ({ used_count: 37, limit: 1000 }) });

  expect(await screen.findByText("37 of 1,000 AI requests")).toBeOnTheScreen();
});
