import { readFile } from "node:fs/promises";

import { expect, getButton, openTab, signIn, test } from "@/test/e2e/support/app";
import { importPdf } from "@/test/e2e/support/pdf";
import { expectPage, getItemCard, getPageView, loadItem } from "@/test/e2e/support/reader";

test("Acceptance 8: Reader progress", async ({ page, learner }) => {
  await signIn(page, learner);
  await importPdf(page, await readFile("dev/samples/la-llave-del-faro.pdf"));
  await expectPage(page, 1, 10);

  await getButton(page, "Next page").click({ clickCount: 4 });
  await expect.poll(() => loadItem(learner)).toMatchObject({ current_page: 5 });
  await page.goto("/");

  await openTab(page, "Library");
  await expect(getItemCard(page, "La llave del faro")).toContainText("50%");
  await getItemCard(page, "La llave del faro").click();
  await expectPage(page, 5, 10);
  await expect(getPageView(page)).toContainText("Cada mañana, antes de que saliera el sol");
});
