import which from "which";

function findChromium() {
  const candidates = [process.env.CHROMIUM_PATH, "chromium", "chromium-browser", "google-chrome"];
  const executablePath = candidates
    .map((name) => name && which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath)
    throw new Error("Chromium is not on PATH: install it, or set CHROMIUM_PATH.");
  return executablePath;
}

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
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
