import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { renderApp } from "./support/renderApp";

const SERVER_HANDLERS = {
  sync: () => ({ records: [], cursors: {}, has_more: false, rejected_sequences: [] }),
  importVideo: () => ({ status: "added", item_id: "lesson" }),
};

async function typeTextAndOpenVideoTab(handlers = {}) {
  await renderApp("import?kind=text", { ...SERVER_HANDLERS, ...handlers });
  fireEvent.changeText(await screen.findByPlaceholderText(/^Paste a story/), "Había una vez");
  await userEvent.press(screen.getByText("Video"));
}

async function importVideo() {
  fireEvent.changeText(screen.getByPlaceholderText("Paste a link"), "youtu.be/aB3_-xYz012");
  await userEvent.press(screen.getByText("Import video"));
}

test("typed text is kept when a video import succeeds", async () => {
  await typeTextAndOpenVideoTab();

  await importVideo();

  expect(await screen.findByDisplayValue("Había una vez")).toBeVisible();
});

test("a duplicate video is not reported as added", async () => {
  await typeTextAndOpenVideoTab({
    importVideo: () => ({ status: "duplicate", item_id: "lesson" }),
  });

  await importVideo();

  expect(await screen.findByText(/is still here/)).not.toHaveTextContent(/Added/);
});

test("leaving from another tab asks before typed text is discarded", async () => {
  await typeTextAndOpenVideoTab();

  await userEvent.press(screen.getByLabelText("Back"));

  expect(screen.getByText("Discard what you typed?")).toBeVisible();
});
