import { chromium } from "@playwright/test";

import { bundleExtension } from "@/scripts/extensionBundle";
import { FULL_BROWSER_OPTIONS } from "@/test/harness/browser";
import { PORTS } from "@/test/harness/environment";

import { test as base, expect, getButton } from "./app";

/** Runs in a browser that has the dev build of the extension installed. */
export const test = base.extend({
  context: async ({ baseURL }, provide, testInfo) => {
    const outputDirectory = testInfo.outputPath("extension");
    await bundleExtension({
      popupEntryPoint: "dev/extension/index.ts",
      outputDirectory,
      settings: { APP_PORT: String(PORTS.app) },
    });
    const context = await chromium.launchPersistentContext("", {
      ...FULL_BROWSER_OPTIONS,
      baseURL,
      args: [
        ...FULL_BROWSER_OPTIONS.args,
        `--disable-extensions-except=${outputDirectory}`,
        `--load-extension=${outputDirectory}`,
      ],
    });
    await provide(context);
    await context.close();
  },
});

async function getServiceWorker(context) {
  return context.serviceWorkers()[0] ?? context.waitForEvent("serviceworker");
}

/** Playwright cannot click the toolbar, so the popup opens in a tab and `tabs.query` is stubbed. */
export async function openPopup(context, activeTab) {
  const serviceWorker = await getServiceWorker(context);
  const popup = await context.newPage();
  await popup.addInitScript((tab) => (chrome.tabs.query = async () => [tab]), activeTab);
  await popup.goto(new URL("popup.html", serviceWorker.url()).href);
  return popup;
}

/** Dispatches the event of the browser's context menu, and returns the window that it opens. */
export async function clickContextMenu(context, linkUrl) {
  const serviceWorker = await getServiceWorker(context);
  await expect
    .poll(() =>
      serviceWorker.evaluate(() => globalThis.chrome?.contextMenus?.onClicked.hasListeners()),
    )
    .toBe(true);
  const popup = context.waitForEvent("page");
  await serviceWorker.evaluate((info) => chrome.contextMenus.onClicked.dispatch(info), { linkUrl });
  return popup;
}

export async function submitPassword(popup, { email, password }) {
  await popup.getByLabel("Email").fill(email);
  await popup.getByLabel("Password").fill(password);
  await getButton(popup, "Sign in").click();
}
