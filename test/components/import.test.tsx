import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { renderApp } from "./support/renderApp";

const SERVER_HANDLERS = {
  sync: () => ({ records: [], cursors: {}, has_more: false, rejected_sequences: [] }),
  importVideo: () => ({ status: "added", item_id: "lesson" }),
};

async function typeTextAndOpenVideoTab() {
  await renderApp("import?kind=text", SERVER_HANDLERS);
  fireEvent.changeText(await screen.findByPlaceholderText(/^Paste a story/), "Había una vez");
  await userEvent.press(screen.getByText("Video"));
}

test("typed text is kept when a video import succeeds", async () => {
  await typeTextAndOpenVideoTab();
  fireEvent.changeText(screen.getByPlaceholderText("Paste a link"), "youtu.be/aB3_-xYz012");

  await userEvent.press(screen.getByText("Import video"));

  expect(await screen.findByDisplayValue("Había una vez")).toBeVisible();
});

test("leaving from another tab asks before typed text is discarded", async () => {
  await typeTextAndOpenVideoTab();

  await userEvent.press(screen.getByLabelText("Back"));

  expect(screen.getByText("Discard what you typed?")).toBeVisible();
});
