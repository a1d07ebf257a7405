import AxeBuilder from "@axe-core/playwright";

import {
  createScreenRecords,
  resolvePath,
  SIGNED_IN_SCREENS,
  SIGNED_OUT_SCREENS,
} from "@/test/fixtures/screens";

import { expect, getVisibleText, signIn, test } from "./support/app";

async function findSeriousViolations(page, screens, recordIds = {}) {
  const descriptions = [];
  for (const [, path, loadedText] of screens) {
    await page.goto(`/${resolvePath(path, recordIds)}`);
    await expect(getVisibleText(page, loadedText).first()).toBeVisible();

    // Legacy mode runs in the page itself, without opening a second one for each screen.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    for (const { id, impact, nodes } of violations) {
      if (impact === "serious" || impact === "critical")
        descriptions.push(`/${path} ${id}: ${nodes[0].html}`);
    }
  }
  return descriptions;
}

for (const colorScheme of ["light", "dark"]) {
  test.describe(`in ${colorScheme} mode`, () => {
    test.use({ colorScheme });
    test.slow();

    test("axe finds nothing serious on the signed-out screens", async ({ page }) => {
      expect(await findSeriousViolations(page, SIGNED_OUT_SCREENS)).toEqual([]);
    });

    test("axe finds nothing serious on the signed-in screens", async ({ page, learner }) => {
      let recordIds;
      await learner.seed((transaction) => {
        recordIds = createScreenRecords(transaction);
      });
      await signIn(page, learner);

      expect(await findSeriousViolations(page, SIGNED_IN_SCREENS, recordIds)).toEqual([]);
    });
  });
}
