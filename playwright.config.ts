import { defineConfig } from "@playwright/test";

import { LAUNCH_OPTIONS } from "./test/harness/browser";
import { APP_URL } from "./test/harness/environment";

const RELEASE_SPECS = "**/*.release.spec.ts";

export default defineConfig({
  testDir: "test/e2e",
  tsconfig: "tsconfig.json",
  fullyParallel: true,
  // More than two, even on two cores, because a test also waits for timers and servers.
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: LAUNCH_OPTIONS,
    contextOptions: { reducedMotion: "reduce" },
  },
  projects: [
    // These share the fixed ports of the loopback model, speech and SMTP servers.
    { name: "release-clients", testMatch: RELEASE_SPECS, workers: 1 },
    { name: "stand-ins", testIgnore: RELEASE_SPECS },
  ],
});
