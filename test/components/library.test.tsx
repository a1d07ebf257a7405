import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { Modal } from "react-native";

import { renderApp } from "./support/renderApp";

test("a deletion is confirmed in the modal that shows the menu", async () => {
  await renderApp("library");
  await userEvent.longPress(await screen.findByText("Un cuento"));
  const menuModal = screen.UNSAFE_getByType(Modal).instance;

  await userEvent.press(screen.getByText("Delete"));

  expect(screen.getByText("Delete from your library?")).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Modal).instance).toBe(menuModal);
});

test.each([
  ["youtube.com/playlist?list=PL1", /That's a playlist/],
  ["Watch this! youtu.be/aB3_-xYz012?si=1", "YouTube video"],
])("the video link %j is checked as it is typed", async (link, expectedText) => {
  await renderApp("import");

  fireEvent.changeText(await screen.findByPlaceholderText("Paste a link"), link);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
