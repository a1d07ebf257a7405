import { screen } from "@testing-library/react-native";

import { renderApp } from "./support/renderApp";

test.each(["Partner", "You", "Feedback"])(
  "a screen reader stops at the label %s",
  async (label) => {
    await renderApp("chats/:conversation");

    expect(await screen.findByLabelText(label)).toHaveProp("accessible", true);
  },
);
