import { screen } from "@testing-library/react-native";

import { SIGNED_IN_ROUTES, SIGNED_OUT_ROUTES } from "@/app/routes";
import { SIGNED_IN_SCREENS, SIGNED_OUT_SCREENS } from "@/test/fixtures/screens";

import { renderApp, renderSignedOutApp } from "./support/renderApp";

test("the screen list covers every route", () => {
  const listedNames = [...SIGNED_IN_SCREENS, ...SIGNED_OUT_SCREENS].map(([name]) => name);
  const routeNames = [...SIGNED_IN_ROUTES, ...SIGNED_OUT_ROUTES].map(({ name }) => name);

  expect(new Set(listedNames)).toEqual(new Set(routeNames));
});

test.each(SIGNED_IN_SCREENS)("%s opens from the link /%s", async (_name, path, expectedText) => {
  await renderApp(path);

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

test.each(SIGNED_OUT_SCREENS)(
  "%s opens signed out from the link /%s",
  async (_name, path, expectedText) => {
    await renderSignedOutApp(path);

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  },
);
