// Usage: npm run build:extension:dev -- [--port <the port of `npm run dev`>]
import { parseArgs } from "node:util";

import { DEFAULT_APP_PORT } from "@/dev/environment";
import { bundleExtension } from "@/scripts/extensionBundle";

const OUTPUT_DIRECTORY = "dev/build/extension";

const { values } = parseArgs({
  options: { port: { type: "string", default: String(DEFAULT_APP_PORT) } },
});

void bundleExtension({
  popupEntryPoint: "dev/extension/index.ts",
  outputDirectory: OUTPUT_DIRECTORY,
  settings: { APP_PORT: values.port },
}).then(() =>
  console.log(`Load ${OUTPUT_DIRECTORY} as an unpacked extension at chrome://extensions.`),
);
