import which from "which";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findExecutable(names) {
  const executablePath = [process.env.CHROMIUM_PATH, ...names]
    .map((name) => name && which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath)
    throw new Error("Chromium is not on PATH: install it, or set CHROMIUM_PATH.");
  return executablePath;
}

/** The whole browser, which the extension, a denied permission and the benchmark need. */
export const FULL_BROWSER_OPTIONS = {
  executablePath: findExecutable(CHROMIUM_NAMES),
  args: [
    "--disable-gpu",
    "--font-render-hinting=none",
    "--disable-quic",
    "--no-first-run",
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
    "--use-fake-device-for-media-stream",
  ],
};

/** The headless shell opens no browser UI for each test, which saves about a third of the time. */
export const LAUNCH_OPTIONS = {
  ...FULL_BROWSER_OPTIONS,
  executablePath: findExecutable(["chromium-headless-shell", ...CHROMIUM_NAMES]),
  args: [
    ...FULL_BROWSER_OPTIONS.args,
    // The shell has no permission prompt, and would refuse the microphone.
    "--use-fake-ui-for-media-stream",
    // A test's page closes before optimized code repays its compilation.
    "--js-flags=--disable-optimizing-compilers",
  ],
};
