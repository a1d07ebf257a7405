import {
  createScreenRecords,
  resolvePath,
  SIGNED_IN_SCREENS,
  SIGNED_OUT_SCREENS,
  VIDEO_URL,
} from "@/test/fixtures/screens";

import { expect, getVisibleText, signIn, test } from "./support/app";

/** Only colours differ in dark mode, so only the rules about colour run again. */
const AXE_OPTIONS_BY_COLOR_SCHEME = {
  light: {},
  dark: { runOnly: ["color-contrast", "link-in-text-block"] },
};

/** Media query listeners run in the next frame, and React renders in a task after it. */
function waitForRender(page) {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestIdleCallback);
  });
}

/** Navigates as the browser's history buttons do, which is much quicker than a page load. */
function openPath(page, path) {
  return page.evaluate((url) => {
    history.replaceState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
  }, `/${path}`);
}

function findSeriousViolations(page, axeOptions) {
  return page.evaluate(async (options) => {
    const { violations } = await window.axe.run({ ...options, resultTypes: ["violations"] });
    return violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  }, axeOptions);
}

/** Opens each screen, and describes its axe violations and its console errors and warnings. */
async function findProblems(page, screens, recordIds = {}) {
  const problems = [];
  page.on("console", (message) => {
    const isProblem = message.type() === "error" || message.type() === "warning";
    if (isProblem) problems.push(`${page.url()} console: ${message.text()}`);
  });
  await page.addScriptTag({ path: require.resolve("axe-core/axe.min.js") });

  for (const [, path, loadedText] of screens) {
    await openPath(page, resolvePath(path, recordIds));
    await waitForRender(page);
    await expect(getVisibleText(page, loadedText).first()).toBeVisible();

    for (const [colorScheme, axeOptions] of Object.entries(AXE_OPTIONS_BY_COLOR_SCHEME)) {
      await page.emulateMedia({ colorScheme });
      await waitForRender(page);
      const violations = await findSeriousViolations(page, axeOptions);
      problems.push(...violations.map((violation) => `/${path} ${colorScheme} ${violation}`));
    }
  }
  return problems;
}

test("the signed-out screens pass axe and log no errors", async ({ page }) => {
  await page.goto("/");
  await expect(getVisibleText(page, "Sign in")).toBeVisible();

  expect(await findProblems(page, SIGNED_OUT_SCREENS)).toEqual([]);
});

test("the signed-in screens pass axe and log no errors", async ({ page, learner }) => {
  test.slow();
  let recordIds;
  await learner.seed((transaction) => {
    recordIds = createScreenRecords(transaction);
  });
  await page.route(VIDEO_URL, (route) => route.fulfill({ path: "dev/video/media/square.mp4" }));
  await signIn(page, learner);

  expect(await findProblems(page, SIGNED_IN_SCREENS, recordIds)).toEqual([]);
});
