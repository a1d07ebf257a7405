import { existsSync } from "node:fs";

import { bundleExtension } from "./extensionBundle";

/** The files that Expo reads for a release build. An earlier value is never overwritten. */
const SETTINGS_FILES = [".env.production", ".env"];
const SETTING_NAMES = ["EXPO_PUBLIC_FIREBASE_API_KEY", "EXPO_PUBLIC_FIREBASE_PROJECT_ID"];

for (const file of SETTINGS_FILES.filter(existsSync)) process.loadEnvFile(file);

const settings = Object.fromEntries(SETTING_NAMES.map((name) => [name, process.env[name] ?? ""]));
const missingNames = SETTING_NAMES.filter((name) => settings[name] === "");
if (missingNames.length > 0) {
  console.error(`Set ${missingNames.join(" and ")} in the environment or in .env.production.`);
  process.exit(1);
}

void bundleExtension({
  popupEntryPoint: "extension/index.ts",
  outputDirectory: "build/extension",
  settings,
});
