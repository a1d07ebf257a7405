import { copyFileSync, existsSync, rmSync } from "node:fs";

import { build } from "esbuild";

import { createFunctionsBuildOptions, writeLockfile } from "./functionsBundle";

const OUTPUT_DIRECTORY = "build/functions";
const SETTINGS_FILE = ".env.production";

async function buildFunctions(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await build(createFunctionsBuildOptions("functions/index.ts", OUTPUT_DIRECTORY));
  writeLockfile(OUTPUT_DIRECTORY);
  // The Firebase CLI deploys the variables of the `.env` file in the functions directory.
  if (existsSync(SETTINGS_FILE)) copyFileSync(SETTINGS_FILE, `${OUTPUT_DIRECTORY}/.env`);
}

void buildFunctions();
