import { expect, getButton, signIn } from "../support/app";

export function getField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function getHomeTab(page) {
  return page.getByRole("tab", { name: "Home" });
}

export async function expectSignedOut(page) {
  await expect(getButton(page, "Email me a code")).toBeVisible();
}

/** Unlike `submitSignInForm`, it keeps the current page loaded. */
export async function enterCredentials(page, { email, password }) {
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill(password);
  await getField(page, "Password").press("Enter");
}

export async function openSettings(page, learner) {
  await signIn(page, learner);
  await getButton(page, "Settings").click();
}

export async function chooseSetting(page, title, optionName) {
  await page.getByRole("button", { name: title }).click();
  await page.getByRole("radio", { name: optionName }).click();
}

/** Counts the keys in the account's IndexedDB database. */
export async function countStoredKeys(page, { userId }) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  const database = origins
    .flatMap(({ indexedDB }) => indexedDB)
    .find(({ name }) => name === `verbena-account-${userId}`);
  return database.stores.flatMap(({ records }) => records).length;
}
